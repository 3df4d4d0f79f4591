import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listTariffs } from '../../domain/meters/meter';
import { appendTariffName } from '../../i18n/describe-reading';
import { FormField } from '../../ui/form/form-field';
import { InstantField } from '../../ui/form/instant-field';
import { NumberField } from '../../ui/form/number-field';
import type { MeterForm } from './meter-form';

export function StartValueFields({
  form: { control, formState },
}: {
  form: MeterForm;
}): ReactElement {
  const { t } = useTranslation();
  const [unit, decimals, hasTariffs, startValues] = useWatch({
    control,
    name: ['unit', 'decimals', 'hasTariffs', 'startValues'],
  });
  const tariffs = listTariffs({ hasTariffs });
  const hasStartValue = tariffs.some((tariff) => startValues[tariff].text !== '');
  return (
    <>
      {tariffs.map((tariff) => (
        <FormField
          key={tariff}
          control={control}
          name={`startValues.${tariff}`}
          render={(field) => (
            <NumberField
              {...field}
              label={appendTariffName(t, t('meterEditor.startValue'), tariff)}
              placeholder={t('form.optional')}
              suffix={unit}
              expectedDecimals={decimals}
            />
          )}
        />
      ))}
      {(hasStartValue || formState.errors.startTime) && (
        <FormField
          control={control}
          name="startTime"
          render={(field) => <InstantField {...field} label={t('form.date')} />}
        />
      )}
    </>
  );
}
