import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canHaveReminders,
  listActiveReminders,
  listReminders,
} from '../../domain/reminders/meter-reminders';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useHousehold } from '../shell/store-context';
import { DeliveryNotice } from './delivery-notice';
import { ReminderCard } from './reminder-card';
import { openReminderForm } from './reminder-routes';

export function MeterRemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const meter = useRouteMeter();
  if (!meter || !canHaveReminders(meter)) return <NotFoundScreen />;

  const activeReminders = listActiveReminders(household).filter((active) => active.meter === meter);
  return (
    <Screen title={t('reminders.title')} subtitle={meter.name}>
      <DeliveryNotice activeReminders={activeReminders} />
      {listReminders(household, meter.id).length > 0 ? (
        <ReminderCard meter={meter} />
      ) : (
        <EmptyState icon={Bell} title={t('reminders.none')} message={t('reminders.emptyMessage')}>
          <Button
            icon={Plus}
            label={t('reminders.add')}
            onPress={() => openReminderForm(meter.id)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
