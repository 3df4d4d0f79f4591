import Cylinder from 'lucide-react-native/icons/cylinder';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import { toUnits } from '../../domain/numbers/micros';
import type { Purchase } from '../../domain/purchases/purchase';
import { findAmbiguousLevel } from '../../domain/tanks/check-level';
import { getCapacityMicros, getTankLog } from '../../domain/tanks/tank-log';
import { needsCapacity } from '../../domain/tanks/tank-settings';
import { MINUTE_MS, type Instant } from '../../domain/time/time-range';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { InstantField } from '../../ui/form/instant-field';
import { NoteField } from '../../ui/form/note-field';
import { NumberField } from '../../ui/form/number-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { usePrompt } from '../../ui/overlay/prompt';
import { Screen } from '../../ui/screen';
import { openMeterEditor, useRouteBackdatedTime, useRouteMeter } from '../meters/meter-routes';
import { CostField } from '../purchases/cost-field';
import {
  createPurchaseFormSchema,
  toPurchase,
  toPurchaseFormValues,
} from '../purchases/purchase-form';
import { useRoutePurchase } from '../purchases/purchase-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useDevice } from '../shell/services';
import { useHousehold, useStore } from '../shell/store-context';
import { DeleteRecordButton } from '../shell/undoable-delete-button';

export function DeliveryScreen(): ReactElement {
  const { t } = useTranslation();
  const meter = useRouteMeter();
  const { stored, isMissing } = useRoutePurchase(useHousehold().deliveries);
  if (meter?.mode !== 'tank' || isMissing) return <NotFoundScreen />;
  if (!needsCapacity(meter)) return <DeliveryForm meter={meter} stored={stored} />;
  return (
    <Screen title={t('tanks.delivery.add')} subtitle={meter.name}>
      <EmptyState
        icon={Cylinder}
        title={t('tanks.needsCapacity.title')}
        message={t('tanks.needsCapacity.message')}
      >
        <Button label={t('tanks.needsCapacity.action')} onPress={() => openMeterEditor(meter.id)} />
      </EmptyState>
    </Screen>
  );
}

function DeliveryForm({ meter, stored }: { meter: Meter; stored?: Purchase }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const showPrompt = usePrompt();
  const { createId } = useDevice();
  const { fullMicros } = getTankLog(useHousehold(), meter);
  const form = useValidatedForm(
    createPurchaseFormSchema(t),
    toPurchaseFormValues(stored, useRouteBackdatedTime() ?? Date.now(), formatter),
  );
  const { control } = form;
  const amount = useWatch({ control, name: 'amount.value' });

  /** A level includes the deliveries of its minute, so a later delivery moves to the next one. */
  const resolveTime = async (enteredTime: Instant): Promise<Instant | null> => {
    const level = findAmbiguousLevel(store.getHousehold(), meter, enteredTime);
    if (!level || enteredTime === stored?.purchasedAt) return enteredTime;
    const choice = await showPrompt({
      title: t('tanks.delivery.orderTitle'),
      message: t('tanks.delivery.orderMessage', {
        level: formatter.formatReading(level.valueMicros, meter),
      }),
      choices: [
        { value: 'before', label: t('tanks.delivery.readBefore'), variant: 'secondary' },
        { value: 'after', label: t('tanks.delivery.readAfter'), variant: 'secondary' },
      ],
    });
    if (choice === null) return null;
    return choice === 'before' ? enteredTime + MINUTE_MS : enteredTime;
  };

  const submission = useFormSubmit(form, async (values) => {
    const delivery = toPurchase(values, stored?.id ?? createId(), meter.id);
    const capacityMicros = getCapacityMicros(meter) ?? Infinity;
    if (delivery.amountMicros > capacityMicros) {
      const capacity = formatter.formatDelta(capacityMicros, meter.unit);
      form.setError('amount', { message: t('tanks.delivery.aboveCapacity', { capacity }) });
      return null;
    }
    const purchasedAt = await resolveTime(delivery.purchasedAt);
    if (purchasedAt === null) return null;
    await store.write((writer) => writer.saveRecords('deliveries', [{ ...delivery, purchasedAt }]));
    return navigateBack;
  });

  const deleteButton = stored && (
    <DeleteRecordButton
      label={t('tanks.delivery.delete')}
      confirmation={t('tanks.delivery.deleted')}
      submission={submission}
      collection="deliveries"
      record={stored}
    />
  );
  return (
    <FormScreen
      title={stored ? t('tanks.delivery.edit') : t('tanks.delivery.add')}
      subtitle={meter.name}
      submission={submission}
      actions={deleteButton}
    >
      <FormField
        control={control}
        name="amount"
        render={(field) => (
          <NumberField
            {...field}
            isLarge
            autoFocus={!stored}
            label={t('purchases.amount')}
            suffix={meter.unit}
            expectedDecimals={meter.decimals}
            referenceValue={toUnits(fullMicros)}
            onSubmitEditing={() => form.setFocus('cost')}
          />
        )}
      />
      <FormField
        control={control}
        name="cost"
        render={(field) => (
          <CostField
            {...field}
            amount={amount}
            unit={meter.unit}
            onSubmitEditing={submission.submitForm}
          />
        )}
      />
      <FormField
        control={control}
        name="time"
        render={(field) => <InstantField {...field} label={t('form.date')} />}
      />
      <FormField control={control} name="note" render={(field) => <NoteField {...field} />} />
    </FormScreen>
  );
}
