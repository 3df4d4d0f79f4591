import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMeter } from '../../domain/household';
import { createVirtualSource } from '../../domain/meters/virtual-source';
import { sortRecords } from '../../domain/records';
import { useFormatter } from '../../i18n/formatter-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { toMeterOption } from '../../ui/form/meter-option';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { SelectField } from '../../ui/form/select-field';
import { Column, Row } from '../../ui/layout';
import { useHousehold } from '../shell/store-context';
import { FactorFields } from './factor-fields';
import { adoptKindAndUnit, type MeterForm } from './meter-form';
import { toSourceValues } from './source-form';

export function SourceFields({ form }: { form: MeterForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sources' });
  return (
    <Column gap="sm">
      {fields.map((field, index) => (
        <SourceCard
          key={field.id}
          form={form}
          index={index}
          isOnlySource={fields.length === 1}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('virtualMeters.addSource')}
        onPress={() =>
          append(toSourceValues(createVirtualSource(''), formatter), { shouldFocus: false })
        }
      />
    </Column>
  );
}

interface SourceCardProps {
  form: MeterForm;
  index: number;
  isOnlySource: boolean;
  onRemove: () => void;
}

function SourceCard({ form, index, isOnlySource, onRemove }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const { control } = form;
  const path = `sources.${index}` as const;
  const [ownId, meterId, sign, installedOn] = useWatch({
    control,
    name: ['id', `${path}.meterId`, `${path}.sign`, `${path}.installedOn`],
  });
  const meterOptions = sortRecords(household.meters)
    .filter(({ id }) => id !== ownId)
    .map(toMeterOption);

  const adoptSourceMeter = (newMeterId: string): void => {
    form.setValue(`${path}.tariff`, null);
    const meter = findMeter(household, newMeterId);
    const keepsUnit = form.getValues(`${path}.factors`).length > 0;
    if (!meter || index > 0 || keepsUnit) return;
    adoptKindAndUnit(form, meter);
  };

  const signOptions = [
    { value: 1 as const, label: t('virtualMeters.add') },
    { value: -1 as const, label: t('virtualMeters.subtract') },
  ];
  const tariffOptions = ([null, 'high', 'low'] as const).map((value) => ({
    value,
    label: value ? t(`readings.tariff.${value}`) : t('virtualMeters.bothTariffs'),
  }));
  return (
    <Card role="group" aria-label={t('virtualMeters.sourceNumber', { number: index + 1 })}>
      {(!isOnlySource || sign < 0) && (
        <Row>
          <Column fill>
            <FormField
              control={control}
              name={`${path}.sign`}
              render={(field) => (
                <SegmentedControl
                  {...field}
                  label={t('virtualMeters.sign')}
                  options={signOptions}
                />
              )}
            />
          </Column>
          {!isOnlySource && (
            <IconButton label={t('virtualMeters.removeSource')} icon={Trash} onPress={onRemove} />
          )}
        </Row>
      )}
      <FormField
        control={control}
        name={`${path}.meterId`}
        render={(field) => (
          <SelectField
            {...field}
            label={t('virtualMeters.sourceMeter')}
            options={meterOptions}
            onChange={(newMeterId) => {
              field.onChange(newMeterId);
              adoptSourceMeter(newMeterId);
            }}
          />
        )}
      />
      {findMeter(household, meterId)?.hasTariffs && (
        <FormField
          control={control}
          name={`${path}.tariff`}
          render={(field) => (
            <SelectField {...field} label={t('readings.tariffLabel')} options={tariffOptions} />
          )}
        />
      )}
      <FactorFields form={form} path={`${path}.factors`} />
      {(!isOnlySource || installedOn !== '') && (
        <FormField
          control={control}
          name={`${path}.installedOn`}
          render={(field) => (
            <DateTimeField
              {...field}
              mode="date"
              isOptional
              label={t('virtualMeters.installedOn')}
              hint={t('virtualMeters.installedOnHint')}
            />
          )}
        />
      )}
    </Card>
  );
}
