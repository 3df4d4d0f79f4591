import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '../../ui/form/segmented-field';
import { changeMode, type MeterForm } from './meter-form';

const FUEL_MODES = ['counter', 'tank', 'vehicle'] as const;

export type FuelUnit = 'l' | 'kWh' | 'kg' | 'gal';

export function FuelModeField({ form }: { form: MeterForm }): ReactElement {
  const { t } = useTranslation();
  const currentMode = useWatch({ control: form.control, name: 'mode' });
  const selectedMode = FUEL_MODES.find((mode) => mode === currentMode) ?? 'counter';
  return (
    <SegmentedField
      label={t('purchases.mode')}
      hint={t(`purchases.modeHints.${selectedMode}`)}
      options={FUEL_MODES.map((value) => ({ value, label: t(`purchases.modes.${value}`) }))}
      value={selectedMode}
      onChange={(mode) => changeMode(form, mode)}
    />
  );
}

/** Offers the usual `units`. Any other one can be typed under "More". */
export function FuelUnitField({
  form,
  units,
}: {
  form: MeterForm;
  units: FuelUnit[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedField
      label={t('purchases.unit')}
      options={units.map((value) => ({ value, label: t(`purchases.units.${value}`) }))}
      value={useWatch({ control: form.control, name: 'unit' })}
      onChange={(unit) => form.setValue('unit', unit, { shouldDirty: true })}
    />
  );
}
