import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveMeters } from '../../domain/meters/arrangement';
import { canHaveReminders, listActiveReminders } from '../../domain/reminders/meter-reminders';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ResponsiveGrid } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { openNewMeterForm } from '../meters/meter-routes';
import { useHousehold } from '../shell/store-context';
import { DeliveryNotice } from './delivery-notice';
import { ReminderCard } from './reminder-card';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const meters = listActiveMeters(household).filter(canHaveReminders);
  return (
    <Screen width="wide" title={t('reminders.title')}>
      {meters.length === 0 ? (
        <EmptyState
          icon={Bell}
          title={t('reminders.noMeters.title')}
          message={t('reminders.noMeters.message')}
        >
          <Button icon={Plus} label={t('meterEditor.newTitle')} onPress={openNewMeterForm} />
        </EmptyState>
      ) : (
        <>
          <DeliveryNotice activeReminders={listActiveReminders(household)} />
          <ResponsiveGrid>
            {meters.map((meter) => (
              <ReminderCard key={meter.id} meter={meter} />
            ))}
          </ResponsiveGrid>
        </>
      )}
    </Screen>
  );
}
