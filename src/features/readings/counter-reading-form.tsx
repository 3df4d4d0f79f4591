import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { replaceReadings } from '../../db/reading-writes';
import type { Photo } from '../../device/photos/photo-tools';
import { listTariffs, type Meter } from '../../domain/meters/meter';
import { createReading, type Reading, type Tariff } from '../../domain/readings/reading';
import { useFormatter } from '../../i18n/formatter-context';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import {
  createInstantInput,
  createPastInstantSchema,
  getRequiredInstant,
  InstantField,
} from '../../ui/form/instant-field';
import { NoteField } from '../../ui/form/note-field';
import { createNumberInput } from '../../ui/form/number-input';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { useRouteBackdatedTime } from '../meters/meter-routes';
import { LABELS_BY_MODE } from '../meters/mode-labels';
import { ScanButton } from '../scan/scan-button';
import { ScannedPicture } from '../scan/scanned-picture';
import type { ScanResult } from '../scan/scanner';
import { useStore } from '../shell/store-context';
import { CounterValueField } from './counter-value-field';
import { DeleteReadingButton } from './delete-reading-button';
import { useSaveExchangeDraft } from './exchange-draft';
import {
  createTariffInputs,
  createTariffInputsSchema,
  getAllowedSign,
  listEnteredValues,
} from './tariff-inputs';
import { useHistoryRefresh } from './use-meter-history-query';
import { useReadingReview } from './use-reading-review';

interface CounterReadingFormProps {
  meter: Meter;
  /** The readings of one minute that are being edited. Empty for a new reading. */
  storedReadings: Reading[];
  startsWithScan?: boolean;
}

export function CounterReadingForm({
  meter,
  storedReadings,
  startsWithScan = false,
}: CounterReadingFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const saveExchangeDraft = useSaveExchangeDraft();
  const reviewReadings = useReadingReview(meter);
  const refreshHistory = useHistoryRefresh(meter);
  const tariffs = listTariffs(meter);
  const [tariff, setTariff] = useState(tariffs[0]);
  const [scannedPictures, setScannedPictures] = useState<Partial<Record<Tariff, Photo>>>({});
  const backdatedTime = useRouteBackdatedTime();
  const replacedTakenAt = storedReadings.at(0)?.takenAt ?? null;

  const form = useValidatedForm(
    object({
      values: createTariffInputsSchema(t, [], getAllowedSign(meter)),
      time: createPastInstantSchema(t),
    }),
    {
      values: createTariffInputs(storedReadings, formatter),
      time: createInstantInput(replacedTakenAt ?? backdatedTime ?? Date.now(), formatter.timeZone),
      note: storedReadings.find((reading) => reading.note)?.note ?? '',
    },
  );
  const { control } = form;
  const [inputs, time] = useWatch({ control, name: ['values', 'time'] });

  const submission = useFormSubmit(form, async (values) => {
    const enteredReadings = listEnteredValues(values.values, tariffs).map((value) =>
      createReading({
        ...storedReadings.find((reading) => reading.tariff === value.tariff),
        ...value,
        ...(scannedPictures[value.tariff] && { source: 'scan' }),
        meterId: meter.id,
        takenAt: getRequiredInstant(values.time),
        note: values.note.trim() || null,
      }),
    );
    if (enteredReadings.length === 0) {
      form.setError(
        `values.${tariff}`,
        { message: t('form.numberRequired') },
        { shouldFocus: true },
      );
      return null;
    }

    const review = await reviewReadings(enteredReadings, replacedTakenAt);
    switch (review.decision) {
      case 'save': {
        await store.write((writer) =>
          replaceReadings(writer, meter.id, replacedTakenAt, review.readings),
        );
        await refreshHistory();
        const { nextRoute } = review;
        return nextRoute ? () => router.replace(nextRoute) : navigateBack;
      }
      case 'exchange': {
        const exchangeRoute = await saveExchangeDraft({ ...review.draft, replacedTakenAt });
        return () => router.replace(exchangeRoute);
      }
      case 'duplicateMinute':
        form.setError('time', { message: t('readings.duplicateMinute') });
        return null;
      case 'cancel':
        return null;
    }
  });

  const applyScan = ({ value, picture }: ScanResult): void => {
    const input = createNumberInput(value, formatter);
    form.setValue(`values.${tariff}`, input, { shouldDirty: true, shouldValidate: true });
    setScannedPictures({ ...scannedPictures, [tariff]: picture });
  };

  const scannedPicture = scannedPictures[tariff];
  // Called only with tariffs, since reading `errors` renders the whole form at each validation.
  const describeInput = (inputTariff: Tariff): string =>
    form.formState.errors.values?.[inputTariff]
      ? t('readings.checkValue')
      : inputs[inputTariff].text || '–';
  return (
    <FormScreen
      title={t(LABELS_BY_MODE[meter.mode][replacedTakenAt === null ? 'add' : 'edit'])}
      subtitle={meter.name}
      submission={submission}
      actions={
        replacedTakenAt !== null && (
          <DeleteReadingButton readings={storedReadings} submission={submission} />
        )
      }
    >
      {meter.hasTariffs && (
        <SegmentedControl
          label={t('readings.tariffLabel')}
          options={tariffs.map((value) => ({
            value,
            label: t(`readings.tariff.${value}`),
            description: describeInput(value),
          }))}
          value={tariff}
          onChange={setTariff}
        />
      )}
      {scannedPicture && <ScannedPicture picture={scannedPicture} />}
      <FormField
        key={tariff}
        control={control}
        name={`values.${tariff}`}
        render={(field) => (
          <CounterValueField
            {...field}
            meter={meter}
            tariff={tariff}
            takenAt={time.instant ?? Date.now()}
            storedReading={storedReadings.find((reading) => reading.tariff === tariff)}
            autoFocus={replacedTakenAt === null && !startsWithScan}
            onSubmitEditing={tariff === 'high' ? () => setTariff('low') : submission.submitForm}
          />
        )}
      />
      {meter.mode === 'counter' && (
        <ScanButton
          meter={meter}
          tariff={tariff}
          takenAt={time.instant ?? Date.now()}
          startsWithScan={startsWithScan}
          onScan={applyScan}
          onTypeValue={() => form.setFocus(`values.${tariff}`)}
        />
      )}
      <FormField
        control={control}
        name="time"
        render={(field) => <InstantField {...field} label={t('form.date')} />}
      />
      <FormField control={control} name="note" render={(field) => <NoteField {...field} />} />
    </FormScreen>
  );
}
