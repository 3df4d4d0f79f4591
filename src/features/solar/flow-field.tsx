import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMeter } from '../../domain/household';
import { COUNTED_FLOWS } from '../../domain/meters/meter';
import { getMeterFlow } from '../../domain/solar/meter-flow';
import { SelectField } from '../../ui/form/select-field';
import type { MeterForm } from '../meter-editor/meter-form';
import { useHousehold } from '../shell/store-context';

/** Lets an electricity meter count generation or export. */
export function FlowField({ form }: { form: MeterForm }): ReactElement | null {
  const { t } = useTranslation();
  const household = useHousehold();
  const [id, kind, chosenFlow] = useWatch({ control: form.control, name: ['id', 'kind', 'flow'] });
  const storedMeter = findMeter(household, id);
  const isExport = storedMeter !== undefined && getMeterFlow(household, storedMeter) === 'export';
  const flow = chosenFlow ?? (isExport ? 'export' : 'consumption');
  if (kind !== 'electricity' && flow === 'consumption') return null;
  return (
    <SelectField
      label={t('solar.flow.label')}
      hint={flow === 'consumption' ? undefined : t('solar.flow.hint')}
      options={COUNTED_FLOWS.map((value) => ({ value, label: t(`chartTexts.series.${value}`) }))}
      value={flow}
      onChange={(value) => form.setValue('flow', value, { shouldDirty: true })}
    />
  );
}
