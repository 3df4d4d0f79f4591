import { min } from 'd3-array';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveReminders } from '../../domain/reminders/meter-reminders';
import { getNextOccurrence } from '../../domain/reminders/occurrences';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const nextOccurrence = min(listActiveReminders(useHousehold()), ({ reminder }) =>
    getNextOccurrence(reminder, now, formatter.timeZone),
  );
  return (
    <Section title={t('reminders.title')}>
      <Card isList>
        <ListRow
          icon={Bell}
          title={t('reminders.settingsRow')}
          description={
            nextOccurrence === undefined
              ? t('reminders.settingsHint')
              : t('reminders.next', { date: formatter.formatDateTime(nextOccurrence) })
          }
          onPress={() => router.navigate('/reminders')}
        />
      </Card>
    </Section>
  );
}
