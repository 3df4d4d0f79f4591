import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type AnyObjectSchema } from 'yup';

import { replaceReadings } from '../../db/reading-writes';
import { listTariffs, type Meter } from '../../domain/meters/meter';
import { findUsageEntryProblem, suggestUsagePeriod } from '../../domain/readings/check-usage-entry';
import { createReading, type Reading } from '../../domain/readings/reading';
import { getMeterFlow } from '../../domain/solar/meter-flow';
import { addDays, getStartOfDate, toLocalDate, type LocalDate } from '../../domain/time/local-date';
import type { TimeRange } from '../../domain/time/time-range';
import { describeFlow } from '../../i18n/describe-flow';
import { appendTariffName } from '../../i18n/describe-reading';
import { describeDuration } from '../../i18n/describe-time';
import { useFormatter } from '../../i18n/formatter-context';
import { createDayRangeSchemas } from '../../ui/form/date-schema';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { NoteField } from '../../ui/form/note-field';
import { NumberField } from '../../ui/form/number-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { usePrompt } from '../../ui/overlay/prompt';
import { useHousehold, useStore } from '../shell/store-context';
import { DeleteReadingButton } from './delete-reading-button';
import {
  createTariffInputs,
  createTariffInputsSchema,
  getAllowedSign,
  listEnteredValues,
  type TariffValue,
} from './tariff-inputs';

function createUsageEntrySchema(t: TFunction, meter: Meter, today: LocalDate): AnyObjectSchema {
  const { firstDay, lastDay } = createDayRangeSchemas(t);
  const pastTest = {
    name: 'past',
    message: t('form.dateInFuture'),
    test: (date: LocalDate) => date <= today,
  };
  return object({
    values: createTariffInputsSchema(t, listTariffs(meter), getAllowedSign(meter)),
    firstDay: firstDay.test(pastTest),
    lastDay: lastDay.test(pastTest),
  });
}

interface UsageEntryFormProps {
  meter: Meter;
  /** The entries of one period that are being edited. Empty for a new entry. */
  storedReadings: Reading[];
}

export function UsageEntryForm({ meter, storedReadings }: UsageEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const showPrompt = usePrompt();
  const { timeZone } = formatter;
  const flow = getMeterFlow(useHousehold(), meter);
  const valueLabel = describeFlow(t, flow) ?? t('readings.usage.value');

  const stored = storedReadings.at(0);
  const replacedTakenAt = stored?.takenAt ?? null;
  const initialPeriod = stored?.endsAt
    ? { start: stored.takenAt, end: stored.endsAt }
    : suggestUsagePeriod(store.getHousehold(), meter, Date.now());
  const initialValues = {
    values: createTariffInputs(storedReadings, formatter),
    firstDay: toLocalDate(initialPeriod.start, timeZone),
    lastDay: toLocalDate(initialPeriod.end - 1, timeZone),
    note: stored?.note ?? '',
  };
  const form = useValidatedForm(
    createUsageEntrySchema(t, meter, toLocalDate(Date.now(), timeZone)),
    initialValues,
  );
  const { control } = form;

  const confirmEntry = async (
    { tariff, valueMicros }: TariffValue,
    period: TimeRange,
  ): Promise<boolean> => {
    const problem = findUsageEntryProblem(
      store.getHousehold(),
      meter,
      { tariff, period, useMicros: valueMicros },
      replacedTakenAt,
    );
    if (!problem) return true;
    if (problem.type === 'overlap') {
      form.setError('firstDay', {
        message: t('readings.usage.overlap', { period: formatter.formatDateRange(problem.period) }),
      });
      return false;
    }
    const choice = await showPrompt({
      title: t('readings.unusuallyHigh.title'),
      message: t('readings.unusuallyHigh.message', {
        use: formatter.formatDelta(valueMicros, meter.unit),
        duration: describeDuration(t, problem.elapsedMs),
      }),
      choices: [{ value: 'keep', label: t('readings.saveAnyway') }],
    });
    return choice !== null;
  };

  const submission = useFormSubmit(form, async ({ values, firstDay, lastDay, note }) => {
    // An imported entry can start or end within a day, and keeps that time while its day is unchanged.
    const period = {
      start:
        firstDay === initialValues.firstDay
          ? initialPeriod.start
          : getStartOfDate(firstDay, timeZone),
      end:
        lastDay === initialValues.lastDay
          ? initialPeriod.end
          : getStartOfDate(addDays(lastDay, 1), timeZone),
    };
    const entries: Reading[] = [];
    for (const value of listEnteredValues(values, listTariffs(meter))) {
      if (!(await confirmEntry(value, period))) return null;
      const storedEntry = storedReadings.find(({ tariff }) => tariff === value.tariff);
      entries.push(
        createReading({
          ...storedEntry,
          ...value,
          meterId: meter.id,
          takenAt: period.start,
          endsAt: period.end,
          note: note.trim() || null,
        }),
      );
    }
    await store.write((writer) => replaceReadings(writer, meter.id, replacedTakenAt, entries));
    return navigateBack;
  });

  return (
    <FormScreen
      title={t(`readings.usage.${stored ? 'edit' : 'add'}.${flow}`)}
      subtitle={meter.name}
      submission={submission}
      actions={stored && <DeleteReadingButton readings={storedReadings} submission={submission} />}
    >
      {listTariffs(meter).map((tariff, index) => (
        <FormField
          key={tariff}
          control={control}
          name={`values.${tariff}`}
          render={(field) => (
            <NumberField
              {...field}
              isLarge
              autoFocus={index === 0 && !stored}
              label={appendTariffName(t, valueLabel, tariff)}
              suffix={meter.unit}
              isSigned={meter.mayRunBackwards}
              expectedDecimals={meter.decimals}
            />
          )}
        />
      ))}
      <FormField
        control={control}
        name="firstDay"
        render={(field) => <DateTimeField {...field} mode="date" label={t('form.firstDay')} />}
      />
      <FormField
        control={control}
        name="lastDay"
        render={(field) => <DateTimeField {...field} mode="date" label={t('form.lastDay')} />}
      />
      <FormField control={control} name="note" render={(field) => <NoteField {...field} />} />
    </FormScreen>
  );
}
