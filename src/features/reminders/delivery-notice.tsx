import { createURL } from 'expo-linking';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toFileName } from '../../domain/file-name';
import { createCalendarFile } from '../../domain/reminders/calendar-file';
import type { MeterReminder } from '../../domain/reminders/meter-reminders';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useDevice } from '../shell/services';
import { PermissionNotice } from './permission-notice';
import { getReadingRoute } from './reminder-routes';

interface DeliveryNoticeProps {
  activeReminders: readonly MeterReminder[];
}

/** Explains why this device will not show notifications, if it will not. */
export function DeliveryNotice(props: DeliveryNoticeProps): ReactElement {
  return useDevice().notifications ? (
    <PermissionNotice hasReminders={props.activeReminders.length > 0} />
  ) : (
    <CalendarNotice {...props} />
  );
}

function CalendarNotice({ activeReminders }: DeliveryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const saveCalendarFile = (): Promise<void> => {
    const events = activeReminders.map(({ meter, reminder }) => ({
      reminder,
      summary: t('reminders.calendar.summary', { name: meter.name }),
      url: createURL(getReadingRoute(meter.id)),
    }));
    return device.shareFile({
      name: toFileName(t('reminders.calendar.fileName'), 'ics'),
      mimeType: 'text/calendar',
      bytes: createCalendarFile(events, Date.now(), device.getRegion().timeZone),
    });
  };
  return (
    <Notice title={t('reminders.calendar.title')} message={t('reminders.calendar.message')}>
      {activeReminders.length > 0 && (
        <Button
          icon={CalendarPlus}
          label={t('reminders.calendar.save')}
          onPress={() => void saveCalendarFile()}
        />
      )}
    </Notice>
  );
}
