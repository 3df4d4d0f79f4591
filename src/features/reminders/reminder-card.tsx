import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import { listReminders } from '../../domain/reminders/meter-reminders';
import { getNextOccurrence } from '../../domain/reminders/occurrences';
import type { Reminder } from '../../domain/reminders/reminder';
import { useFormatter } from '../../i18n/formatter-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { MeterHeading } from '../../ui/card-headings';
import { ListRow } from '../../ui/list-row';
import { spacing, useAppTheme } from '../../ui/theme';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { describeSchedule } from './describe-schedule';
import { openReminderForm } from './reminder-routes';

export function ReminderCard({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const reminders = listReminders(useHousehold(), meter.id);
  return (
    <Card isList style={styles.card}>
      <MeterHeading
        meter={meter}
        level={2}
        title={meter.name}
        subtitle={reminders.length === 0 ? t('reminders.none') : undefined}
        trailing={
          <IconButton
            label={t('reminders.addFor', { name: meter.name })}
            icon={Plus}
            onPress={() => openReminderForm(meter.id)}
            style={{ backgroundColor: colors.surfaceVariant }}
          />
        }
        style={styles.header}
      />
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
    </Card>
  );
}

function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nextOccurrence = getNextOccurrence(reminder, useCurrentTime(), formatter.timeZone);
  return (
    <ListRow
      icon={reminder.enabled ? Bell : BellOff}
      title={describeSchedule(t, formatter, reminder)}
      description={
        reminder.enabled
          ? t('reminders.next', { date: formatter.formatDate(nextOccurrence) })
          : t('reminders.disabled')
      }
      onPress={() => openReminderForm(reminder.meterId, reminder.id)}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: spacing.xs },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
});
