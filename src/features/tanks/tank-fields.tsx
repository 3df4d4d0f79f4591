import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/formatter-context';
import { FormField } from '../../ui/form/form-field';
import { NumberField } from '../../ui/form/number-field';
import { SegmentedField } from '../../ui/form/segmented-field';
import { SelectField } from '../../ui/form/select-field';
import { FuelUnitField, type FuelUnit } from '../meter-editor/fuel-fields';
import type { MeterForm } from '../meter-editor/meter-form';

const TANK_UNITS: FuelUnit[] = ['l', 'kg', 'gal'];
const RESERVE_PERCENTS = [5, 10, 15, 20, 25, 30, 40, 50];
const TYPICAL_CAPACITY = 3000;

interface TankFieldsProps {
  form: MeterForm;
  /** Hides the setting that determines what stored levels mean. */
  hasHistory: boolean;
}

export function TankFields({ form, hasHistory }: TankFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const gaugeOptions = [
    { value: false, label: t('purchases.amount') },
    { value: true, label: t('tanks.editor.percent') },
  ];
  const reserveOptions = RESERVE_PERCENTS.map((value) => ({
    value,
    label: formatPercent(value / 100),
  }));
  return (
    <>
      {!hasHistory && (
        <>
          <FuelUnitField form={form} units={TANK_UNITS} />
          <FormField
            control={control}
            name="tank.isGaugeInPercent"
            render={({ value, onChange }) => (
              <SegmentedField
                label={t('tanks.editor.gauge')}
                options={gaugeOptions}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </>
      )}
      <FormField
        control={control}
        name="tank.capacity"
        render={(field) => (
          <NumberField
            {...field}
            label={t('tanks.editor.capacity')}
            placeholder={t('form.optional')}
            suffix={unit}
            expectedDecimals={0}
            referenceValue={TYPICAL_CAPACITY}
          />
        )}
      />
      <FormField
        control={control}
        name="tank.reservePercent"
        render={(field) => (
          <SelectField {...field} label={t('tanks.editor.reserve')} options={reserveOptions} />
        )}
      />
    </>
  );
}
