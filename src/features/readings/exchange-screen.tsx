import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveExchange } from '../../db/reading-writes';
import { MAX_NAME_LENGTH } from '../../domain/field-schemas';
import { getSerial } from '../../domain/household';
import { listTariffs, type Meter } from '../../domain/meters/meter';
import { toUnits } from '../../domain/numbers/micros';
import { findExchangeProblem, type ExchangeProblem } from '../../domain/readings/check-exchange';
import { findPointBefore } from '../../domain/readings/check-reading';
import type { Exchange } from '../../domain/readings/exchange';
import { appendTariffName } from '../../i18n/describe-reading';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { InstantField } from '../../ui/form/instant-field';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useHousehold, useStore } from '../shell/store-context';
import { DeleteRecordButton } from '../shell/undoable-delete-button';
import { useRouteExchangeDraft, type ExchangeDraft } from './exchange-draft';
import {
  createExchangeFormSchema,
  createExchangeFormValues,
  toExchange,
  toExchangeFormValues,
} from './exchange-form';

export function ExchangeScreen(): ReactElement {
  const meter = useRouteMeter();
  const { exchanges } = useHousehold();
  const { exchangeId } = useLocalSearchParams<{ exchangeId?: string }>();
  const draft = useRouteExchangeDraft();
  // Looked up once, because saving a new date replaces the record.
  const [storedExchange] = useState(() =>
    exchanges.find(({ id, meterId }) => id === exchangeId && meterId === meter?.id),
  );
  if (meter?.mode !== 'counter' || (exchangeId && !storedExchange)) return <NotFoundScreen />;
  return <ExchangeForm meter={meter} storedExchange={storedExchange} draft={draft} />;
}

interface ExchangeFormProps {
  meter: Meter;
  storedExchange: Exchange | undefined;
  draft: ExchangeDraft | null;
}

function ExchangeForm({ meter, storedExchange, draft }: ExchangeFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const household = useHousehold();
  const formatter = useFormatter();
  const initialValues = storedExchange
    ? toExchangeFormValues(storedExchange, formatter)
    : createExchangeFormValues(household, meter, draft, formatter);
  const form = useValidatedForm(createExchangeFormSchema(t, meter), initialValues);
  const { control } = form;

  const showProblem = (problem: ExchangeProblem): void => {
    if (problem.type === 'duplicateMinute' || problem.type === 'unexplainedReading')
      return form.setError('time', { message: t(`readings.exchange.${problem.type}`) });
    const { type, tariff, neighbor } = problem;
    const message = t(`readings.exchange.${type}`, {
      value: formatter.formatReading(neighbor.valueMicros, meter),
      date: formatter.formatDate(neighbor.takenAt),
    });
    form.setError(
      `${type === 'oldFinalTooLow' ? 'oldFinal' : 'newStart'}.${tariff}`,
      { message },
      { shouldFocus: true },
    );
  };

  const submission = useFormSubmit(
    form,
    async (values) => {
      const change = {
        exchange: toExchange(values, meter),
        replacedExchangeId: storedExchange?.id ?? null,
        readings: draft?.readings ?? [],
        replacedTakenAt: draft?.replacedTakenAt ?? null,
      };
      const problem = findExchangeProblem(store.getHousehold(), meter, change);
      if (problem) {
        showProblem(problem);
        return null;
      }
      await store.write((writer) => saveExchange(writer, change));
      return navigateBack;
    },
    { hasUnsavedDraft: draft !== null },
  );

  const initialInstant = initialValues.time.instant ?? Infinity;
  const renderValueFields = (name: 'oldFinal' | 'newStart'): ReactElement[] =>
    listTariffs(meter).map((tariff) => {
      const previous =
        name === 'oldFinal' ? findPointBefore(household, meter, tariff, initialInstant) : null;
      return (
        <FormField
          key={tariff}
          control={control}
          name={`${name}.${tariff}`}
          render={(field) => (
            <NumberField
              {...field}
              label={appendTariffName(t, t(`readings.exchange.${name}`), tariff)}
              hint={
                previous
                  ? t('readings.previous', {
                      value: formatter.formatReading(previous.valueMicros, meter),
                      date: formatter.formatDate(previous.takenAt),
                    })
                  : undefined
              }
              suffix={meter.unit}
              isSigned={meter.mayRunBackwards}
              expectedDecimals={meter.decimals}
              referenceValue={previous ? toUnits(previous.valueMicros) : undefined}
            />
          )}
        />
      );
    });

  const oldSerial = getSerial(household, meter, initialInstant);
  const draftValues = draft?.readings.map((reading) =>
    formatter.formatReading(reading.valueMicros, meter),
  );
  return (
    <FormScreen
      title={t('readings.exchange.title')}
      subtitle={meter.name}
      submission={submission}
      actions={
        storedExchange && (
          <DeleteRecordButton
            label={t('readings.exchange.delete')}
            confirmation={t('readings.exchange.deleted')}
            submission={submission}
            collection="exchanges"
            record={storedExchange}
          />
        )
      }
    >
      {draftValues && (
        <Notice message={t('readings.exchange.draftNotice', { values: draftValues.join(' / ') })} />
      )}
      <FormField
        control={control}
        name="time"
        render={(field) => <InstantField {...field} label={t('form.date')} />}
      />
      <Section title={t('readings.exchange.oldMeter')}>
        <Card>
          {renderValueFields('oldFinal')}
          {oldSerial ? <Text tone="muted">{t('meters.serial', { serial: oldSerial })}</Text> : null}
        </Card>
      </Section>
      <Section title={t('readings.exchange.newMeter')}>
        <Card>
          {renderValueFields('newStart')}
          <FormField
            control={control}
            name="newSerial"
            render={(field) => (
              <TextField
                {...field}
                label={t('readings.exchange.newSerial')}
                placeholder={t('form.optional')}
                maxLength={MAX_NAME_LENGTH}
                autoCorrect={false}
              />
            )}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
