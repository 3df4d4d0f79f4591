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
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Text } from '../../ui/text';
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
      <Row gap="md" style={styles.header}>
        <MeterAvatar meter={meter} />
        <Column gap="none" fill>
          <Text role="heading" aria-level={2} variant="titleMedium">
            {meter.name}
          </Text>
          {reminders.length === 0 && <Text tone="muted">{t('reminders.none')}</Text>}
        </Column>
        <IconButton
          label={t('reminders.addFor', { name: meter.name })}
          icon={Plus}
          onPress={() => openReminderForm(meter.id)}
          style={{ backgroundColor: colors.surfaceVariant }}
        />
      </Row>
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
