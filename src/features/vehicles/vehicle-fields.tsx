import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DISTANCE_UNITS } from '../../domain/vehicles/distance-unit';
import { FormField } from '../../ui/form/form-field';
import { SegmentedField } from '../../ui/form/segmented-field';
import { FuelUnitField, type FuelUnit } from '../meter-editor/fuel-fields';
import type { MeterForm } from '../meter-editor/meter-form';

const VEHICLE_UNITS: FuelUnit[] = ['l', 'kWh', 'kg', 'gal'];

export function VehicleFields({ form }: { form: MeterForm }): ReactElement {
  const { t } = useTranslation();
  const options = DISTANCE_UNITS.map((value) => ({
    value,
    label: t(`vehicles.editor.distanceUnits.${value}`),
  }));
  return (
    <>
      <FuelUnitField form={form} units={VEHICLE_UNITS} />
      <FormField
        control={form.control}
        name="distanceUnit"
        render={({ value, onChange }) => (
          <SegmentedField
            label={t('vehicles.editor.distanceUnit')}
            options={options}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
