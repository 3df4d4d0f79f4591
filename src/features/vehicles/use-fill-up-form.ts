import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import { toDecimalString, toMicros } from '../../domain/numbers/micros';
import { findFillUpProblem } from '../../domain/vehicles/check-fill-up';
import { getDistanceUnit } from '../../domain/vehicles/distance-unit';
import type { FillUp } from '../../domain/vehicles/fill-up';
import { findFillUpEconomy, getVehicleLog } from '../../domain/vehicles/vehicle-log';
import { formatEconomy } from '../../i18n/format-fuel';
import { useFormatter } from '../../i18n/formatter-context';
import {
  createNumberInput,
  createNumberSchema,
  getRequiredNumber,
  type NumberInput,
} from '../../ui/form/number-input';
import { useFormSubmit, type FormSubmission } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { usePrompt } from '../../ui/overlay/prompt';
import { useSnackbar } from '../../ui/overlay/snackbar';
import {
  createPurchaseFormSchema,
  toPurchase,
  toPurchaseFormValues,
  type PurchaseFormValues,
} from '../purchases/purchase-form';
import { useDevice } from '../shell/services';
import { useStore } from '../shell/store-context';

interface FillUpFormValues extends PurchaseFormValues, Pick<FillUp, 'isFull' | 'followsMissed'> {
  odometer: NumberInput;
}

export function useFillUpForm(
  meter: Meter,
  stored: FillUp | undefined,
): { form: UseFormReturn<FillUpFormValues>; submission: FormSubmission } {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const showPrompt = usePrompt();
  const showSnackbar = useSnackbar();
  const { createId } = useDevice();
  const form = useValidatedForm<FillUpFormValues>(
    createPurchaseFormSchema(t).shape({ odometer: createNumberSchema(t, { isRequired: true }) }),
    {
      odometer: createNumberInput(
        stored ? toDecimalString(stored.odometerMicros) : null,
        formatter,
      ),
      ...toPurchaseFormValues(stored, Date.now(), formatter),
      isFull: stored?.isFull ?? true,
      followsMissed: stored?.followsMissed ?? false,
    },
  );

  /** Returns what to save, or null if the user has to correct the form. */
  const reviewFillUp = async (fillUp: FillUp): Promise<FillUp | null> => {
    const problem = findFillUpProblem(store.getHousehold(), meter, fillUp);
    if (!problem) return fillUp;
    if ('neighbor' in problem) {
      const message = t(`vehicles.problems.${problem.type}`, {
        value: formatter.formatDelta(problem.neighbor.odometerMicros, getDistanceUnit(meter)),
        date: formatter.formatDate(problem.neighbor.purchasedAt),
      });
      form.setError('odometer', { message }, { shouldFocus: true });
      return null;
    }
    const choice = await showPrompt({
      title: t(`vehicles.${problem.type}.title`),
      message: t(`vehicles.${problem.type}.message`, {
        economy: formatEconomy(formatter, meter, problem.economy),
      }),
      choices: [
        problem.type === 'unusuallyLow' && { value: 'missed', label: t('vehicles.saveAsMissed') },
        { value: 'keep', label: t('readings.saveAnyway'), variant: 'secondary' },
      ],
    });
    return choice === null ? null : { ...fillUp, followsMissed: choice === 'missed' };
  };

  const submission = useFormSubmit(form, async (values) => {
    const fillUp = await reviewFillUp({
      ...toPurchase(values, stored?.id ?? createId(), meter.id),
      odometerMicros: toMicros(getRequiredNumber(values.odometer)),
      isFull: values.isFull,
      followsMissed: values.followsMissed,
    });
    if (!fillUp) return null;
    await store.write((writer) => writer.saveRecords('fillUps', [fillUp]));
    const economy = findFillUpEconomy(getVehicleLog(store.getHousehold(), meter), fillUp.id);
    if (economy)
      showSnackbar(t('vehicles.saved', { economy: formatEconomy(formatter, meter, economy) }));
    return navigateBack;
  });
  return { form, submission };
}
