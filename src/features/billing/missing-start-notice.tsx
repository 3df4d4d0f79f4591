import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMeterUnreadAt } from '../../domain/billing/estimates';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Statement } from '../../domain/billing/statement';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { openBackdatedReadingForm } from '../meters/meter-routes';
import { useCurrentTime } from '../shell/use-current-time';

interface MissingStartNoticeProps {
  subject: BillingSubject;
  statement: Statement;
}

/** Asks for the reading on the last bill if the period began before the first reading. */
export function MissingStartNotice({
  subject,
  statement,
}: MissingStartNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const now = useCurrentTime();
  const { missingStart, projection } = statement;
  if (!missingStart || missingStart.start > now) return null;

  const unreadMeter = findMeterUnreadAt(subject.household, subject.meter, missingStart.start);
  const message = projection
    ? t('billing.missingStart.estimated', { dates: formatDateRange(missingStart) })
    : t('billing.missingStart.unknown', { date: formatDate(missingStart.start) });
  return (
    <Notice title={t('billing.missingStart.title')} message={message}>
      {unreadMeter && (
        <Button
          label={t('billing.missingStart.action')}
          onPress={() => openBackdatedReadingForm(unreadMeter.id, missingStart.start)}
        />
      )}
    </Notice>
  );
}
