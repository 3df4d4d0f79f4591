import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dismissal } from '../../domain/dismissal';
import { listApproachingDeadlines } from '../../domain/offers/notice-deadlines';
import { countDaysBetween } from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { DismissibleCard } from '../../ui/dismissible-card';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useHousehold } from '../shell/store-context';
import { useToday } from '../shell/use-today';
import { useWrite } from '../shell/use-write';
import { openOfferForm } from './offer-routes';

export function useHasApproachingDeadline(): boolean {
  return listApproachingDeadlines(useHousehold(), useToday()).length > 0;
}

/** Shows the approaching notice deadline of the contract with `contractId`, or of all contracts. */
export function DeadlineNotices({ contractId }: { contractId?: string }): ReactElement[] {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatter();
  const write = useWrite();
  const today = useToday();
  const showSnackbar = useSnackbar();

  const stopReminder = async (dismissal: Dismissal): Promise<void> => {
    const isStored = await write((writer) => writer.saveRecords('dismissals', [dismissal]));
    if (!isStored) return;
    showSnackbar(t('offers.notice.reminderOff'), {
      label: t('common.undo'),
      onPress: () => void write((writer) => writer.deleteRecords('dismissals', [dismissal.id])),
    });
  };
  return listApproachingDeadlines(useHousehold(), today)
    .filter(({ contract }) => contractId === undefined || contract.id === contractId)
    .map(({ meter, contract, lastDay, dismissal }) => (
      <DismissibleCard
        key={contract.id}
        icon={CalendarClock}
        tone="warning"
        title={t('offers.notice.approachingTitle', {
          name: meter.name,
          date: formatLocalDate(lastDay, 'dayMonth'),
        })}
        description={t('offers.notice.remainingDays', { count: countDaysBetween(today, lastDay) })}
        onPress={() => openOfferForm(contract.id)}
        dismissLabel={t('offers.notice.stop')}
        onDismiss={() => void stopReminder(dismissal)}
      />
    ));
}
