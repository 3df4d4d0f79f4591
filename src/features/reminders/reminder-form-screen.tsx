import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { Meter } from '../../domain/meters/meter';
import {
  canHaveReminders,
  listMetersWithoutReminders,
  listReminders,
} from '../../domain/reminders/meter-reminders';
import { DEFAULT_SCHEDULE, getScheduleKey, type Reminder } from '../../domain/reminders/reminder';
import { isLocalTime } from '../../domain/time/local-date';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { SwitchField } from '../../ui/form/switch-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useDevice } from '../shell/services';
import { useHousehold, useStore } from '../shell/store-context';
import { DeleteRecordButton } from '../shell/undoable-delete-button';
import { ScheduleFields, type ReminderFormValues } from './schedule-fields';

export function ReminderFormScreen(): ReactElement {
  const meter = useRouteMeter();
  const { reminders } = useHousehold();
  const { reminderId } = useLocalSearchParams<{ reminderId?: string }>();
  // Read once, so that the form stays mounted while it deletes the reminder.
  const [storedReminder] = useState(() =>
    reminders.find(({ id, meterId }) => id === reminderId && meterId === meter?.id),
  );
  if (!meter || !canHaveReminders(meter) || (reminderId && !storedReminder))
    return <NotFoundScreen />;
  return <ReminderForm meter={meter} storedReminder={storedReminder} />;
}

function ReminderForm({
  meter,
  storedReminder,
}: {
  meter: Meter;
  storedReminder?: Reminder;
}): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const store = useStore();
  const household = useHousehold();
  const otherMeters = listMetersWithoutReminders(household).filter(({ id }) => id !== meter.id);
  const otherReminders = listReminders(household, meter.id).filter(
    ({ id }) => id !== storedReminder?.id,
  );

  const form = useValidatedForm<ReminderFormValues>(
    object({
      time: string().defined().test('localTime', t('reminders.timeRequired'), isLocalTime),
    }),
    { ...DEFAULT_SCHEDULE, enabled: true, ...storedReminder, appliesToOtherMeters: false },
  );
  const submission = useFormSubmit(form, async ({ appliesToOtherMeters, ...values }) => {
    if (otherReminders.map(getScheduleKey).includes(getScheduleKey(values))) {
      form.setError('time', { message: t('reminders.duplicate') });
      return null;
    }
    const meters = appliesToOtherMeters ? [meter, ...otherMeters] : [meter];
    const reminders = meters.map(({ id: meterId }) => ({
      ...values,
      id: storedReminder?.id ?? device.createId(),
      meterId,
      savedAt: Date.now(),
    }));
    await store.write((writer) => writer.saveRecords('reminders', reminders));
    return navigateBack;
  });

  return (
    <FormScreen
      title={storedReminder ? t('reminders.edit') : t('reminders.add')}
      subtitle={meter.name}
      submission={submission}
      actions={
        storedReminder && (
          <DeleteRecordButton
            label={t('reminders.delete')}
            confirmation={t('reminders.deleted')}
            submission={submission}
            collection="reminders"
            record={storedReminder}
          />
        )
      }
    >
      <ScheduleFields control={form.control} />
      {storedReminder && (
        <FormField
          control={form.control}
          name="enabled"
          render={(field) => <SwitchField {...field} label={t('reminders.enabled')} />}
        />
      )}
      {!storedReminder && otherMeters.length > 0 && (
        <FormField
          control={form.control}
          name="appliesToOtherMeters"
          render={(field) => (
            <SwitchField
              {...field}
              label={t('reminders.applyToOthers')}
              hint={otherMeters.map(({ name }) => name).join(', ')}
            />
          )}
        />
      )}
    </FormScreen>
  );
}
