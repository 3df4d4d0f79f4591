import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { toMicros } from '../../domain/numbers/micros';
import { createReading } from '../../domain/readings/reading';
import {
  findRoundReading,
  getStepKey,
  getStepTime,
  type RoundStep,
} from '../../domain/readings/reading-round';
import type { Instant } from '../../domain/time/time-range';
import {
  createNumberSchema,
  EMPTY_NUMBER_INPUT,
  getRequiredNumber,
  type NumberInput,
} from '../../ui/form/number-input';
import { useFormSubmit, type FormSubmission } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { useSaveExchangeDraft } from '../readings/exchange-draft';
import { getAllowedSign } from '../readings/tariff-inputs';
import { useReadingReview } from '../readings/use-reading-review';
import type { ScanResult } from '../scan/scanner';
import { useStore } from '../shell/store-context';

interface StepValues {
  input: NumberInput;
  scan: ScanResult | null;
}

const EMPTY_VALUES: StepValues = { input: EMPTY_NUMBER_INPUT, scan: null };

export interface StepFormOptions {
  step: RoundStep;
  startedAt: Instant;
  onComplete: () => void;
}

interface StepForm {
  form: UseFormReturn<StepValues>;
  submission: FormSubmission;
}

/** One form for all steps. It saves the current step's value and resets when `step` changes. */
export function useStepForm({ step, startedAt, onComplete }: StepFormOptions): StepForm {
  const { meter, tariff } = step;
  const { t } = useTranslation();
  const store = useStore();
  const reviewReadings = useReadingReview(meter);
  const saveExchangeDraft = useSaveExchangeDraft();
  const isExchangeOpen = useRef(false);

  const form = useValidatedForm(
    object({ input: createNumberSchema(t, { isRequired: true, sign: getAllowedSign(meter) }) }),
    EMPTY_VALUES,
  );
  const stepKey = getStepKey(step);
  const { reset } = form;
  useLayoutEffect(() => reset(EMPTY_VALUES), [reset, stepKey]);

  const submission = useFormSubmit(form, async ({ input, scan }) => {
    const reading = createReading({
      meterId: meter.id,
      tariff,
      takenAt: getStepTime(store.getHousehold(), step, startedAt, Date.now()),
      valueMicros: toMicros(getRequiredNumber(input)),
      source: scan?.value === input.value ? 'scan' : 'manual',
    });
    const review = await reviewReadings([reading], null);
    if (review.decision === 'save') {
      await store.write((writer) => writer.saveReadings(review.readings));
      onComplete();
      if (review.nextRoute) router.push(review.nextRoute);
    } else if (review.decision === 'exchange') {
      isExchangeOpen.current = true;
      router.push(await saveExchangeDraft({ ...review.draft, replacedTakenAt: null }));
    } else if (review.decision === 'duplicateMinute') {
      form.setError('input', { message: t('round.duplicateMinute') });
    }
    return null;
  });

  // The exchange form saves the step's reading, unless the user cancels it.
  const handleReturn = useEffectEvent(() => {
    if (isExchangeOpen.current && findRoundReading(store.getHousehold(), step, startedAt))
      onComplete();
    isExchangeOpen.current = false;
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) handleReturn();
  }, [isFocused]);

  return { form, submission };
}
