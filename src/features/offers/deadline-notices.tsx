import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listApproachingDeadlines } from '../../domain/offers/notice-deadlines';
import { countDaysBetween } from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useToday } from '../billing/use-today';
import { useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { openOfferForm } from './offer-routes';

/** Shows the approaching notice deadline of the contract with `contractId`, or of all contracts. */
export function DeadlineNotices({ contractId }: { contractId?: string }): ReactElement[] {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatter();
  const write = useWrite();
  const today = useToday();
  return listApproachingDeadlines(useHousehold(), today)
    .filter(({ contract }) => contractId === undefined || contract.id === contractId)
    .map(({ meter, contract, lastDay, dismissal }) => (
      <Notice
        key={contract.id}
        severity="warning"
        title={t('offers.notice.approachingTitle', {
          name: meter.name,
          date: formatLocalDate(lastDay),
        })}
        message={t('offers.notice.remainingDays', { count: countDaysBetween(today, lastDay) })}
      >
        <Button
          variant="text"
          label={t('offers.notice.stop')}
          onPress={() => void write((writer) => writer.saveRecords('dismissals', [dismissal]))}
        />
        <Button label={t('offers.notice.compare')} onPress={() => openOfferForm(contract.id)} />
      </Notice>
    ));
}
