import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { KIND_DEFAULTS } from '../../domain/meters/meter';
import {
  applySolarPreset,
  listCandidateMeters,
  SOURCE_ROLES,
  STYLE_BY_ROLE,
  type SourceRole,
} from '../../domain/solar/solar-preset';
import { Card } from '../../ui/card';
import { MeterHeading } from '../../ui/card-headings';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { toMeterOption } from '../../ui/form/meter-option';
import { NumberField } from '../../ui/form/number-field';
import { PriceField } from '../../ui/form/price-field';
import { SelectField } from '../../ui/form/select-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { Text } from '../../ui/text';
import { useDevice } from '../shell/services';
import { useHousehold, useStore } from '../shell/store-context';
import {
  createSetupSchema,
  createSetupValues,
  getElectricityPriceUnit,
  listStartReadings,
  needsPrice,
  toSourceChoices,
  type SetupValues,
} from './setup-form';

export function SolarSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const household = useHousehold();
  const { createId } = useDevice();
  const form = useValidatedForm(createSetupSchema(t, household), createSetupValues(household));

  const submission = useFormSubmit(form, async (values) => {
    const now = Date.now();
    const { meters, contracts } = applySolarPreset(household, {
      choices: toSourceChoices(household, values),
      getName: (role) => t(`solar.roles.${role}`),
      createId,
      now,
    });
    await store.write(async (writer) => {
      await writer.saveRecords('meters', Object.values(meters));
      await writer.saveRecords('contracts', contracts);
      await writer.saveReadings(listStartReadings(values, meters, now));
    });
    return () => router.replace(`/solar/${meters.houseUse.id}`);
  });

  return (
    <FormScreen title={t('solar.setup.title')} submission={submission}>
      <Text variant="bodyLarge" tone="muted">
        {t('solar.setup.introduction')}
      </Text>
      {SOURCE_ROLES.map((role) => (
        <SourceCard key={role} control={form.control} sourceRole={role} />
      ))}
    </FormScreen>
  );
}

interface SourceCardProps {
  control: Control<SetupValues>;
  sourceRole: SourceRole;
}

function SourceCard({ control, sourceRole: role }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  // Read once, because saving removes the chosen meter from the candidates.
  const [candidates] = useState(() => listCandidateMeters(household, role));
  const meterId = useWatch({ control, name: `${role}.meterId` });
  const roleName = t(`solar.roles.${role}`);
  const { unit, decimals } = KIND_DEFAULTS.electricity;
  const options = [
    { value: null, label: t('solar.setup.newMeter') },
    ...candidates.map(toMeterOption),
  ];
  return (
    <Card>
      <MeterHeading
        meter={STYLE_BY_ROLE[role]}
        level={2}
        title={roleName}
        subtitle={t(`solar.setup.hints.${role}`)}
      />
      {candidates.length > 0 && (
        <FormField
          control={control}
          name={`${role}.meterId`}
          render={(field) => (
            <SelectField
              {...field}
              label={t('solar.setup.meter', { role: roleName })}
              options={options}
            />
          )}
        />
      )}
      {meterId === null && (
        <FormField
          control={control}
          name={`${role}.startValue`}
          render={(field) => (
            <NumberField
              {...field}
              label={t('solar.setup.startValue', { role: roleName })}
              placeholder={t('form.optional')}
              suffix={unit}
              expectedDecimals={decimals}
            />
          )}
        />
      )}
      {role !== 'generation' && needsPrice(household, meterId) && (
        <FormField
          control={control}
          name={`${role}.price`}
          render={(field) => (
            <PriceField
              {...field}
              label={t(`solar.setup.prices.${role}`)}
              placeholder={t('form.optional')}
              priceUnit={getElectricityPriceUnit(household)}
            />
          )}
        />
      )}
    </Card>
  );
}
