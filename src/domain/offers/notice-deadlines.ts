import { sort } from 'd3-array';

import { findBillingPeriod } from '../billing/billing-periods';
import type { Contract } from '../billing/contract';
import { hasEnded, listContracts } from '../billing/contract-queries';
import { getDismissedUntil, type Dismissal } from '../dismissal';
import { findMeter, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { addDays, createWallClock, type LocalDate } from '../time/local-date';
import type { Instant } from '../time/time-range';
import { toInstant } from '../time/time-zone';
import { getNoticeDeadline, type NoticePeriod } from './notice-period';

/** The days before a deadline on which a notification fires. */
const LEAD_DAY_COUNTS = [28, 7, 1];
const NOTIFICATION_TIME = '09:00';
/** Leaves the 54 pending notifications that `planReminders` may need. */
const MAX_NOTIFICATION_COUNT = 10;

export interface NoticeDeadline {
  meter: Meter;
  contract: Contract;
  lastDay: LocalDate;
  /** Saving this record ends the reminders of this deadline. */
  dismissal: Dismissal;
}

export interface DeadlineNotification {
  deadline: NoticeDeadline;
  firesAt: Instant;
}

/** Proposes a month's notice to the contract's end, or to the end of its current year. */
export function suggestNoticePeriod(
  contract: Contract,
  today: LocalDate,
  timeZone: string,
): NoticePeriod {
  const contractYear = findBillingPeriod({ ...contract, billingMonths: 12 }, today, timeZone);
  return { termEndsOn: contract.endsOn ?? contractYear.lastDay, duration: 'P1M' };
}

/** Null if the deadline is dismissed, or the contract already ends early or has a successor. */
export function findOpenDeadline(household: Household, contract: Contract): NoticeDeadline | null {
  const { id, meterId, noticePeriod } = contract;
  const meter = findMeter(household, meterId);
  if (!noticePeriod || !meter || meter.archived) return null;
  const hasSuccessor = listContracts(household, meterId).at(-1)?.id !== id;
  if (hasSuccessor || hasEnded(contract, noticePeriod.termEndsOn)) return null;

  const lastDay = getNoticeDeadline(noticePeriod);
  // Midnight in UTC, so that a change of the household's time zone keeps the dismissal.
  const dismissal = { id: getDeadlineDismissalId(id), meterId, until: createWallClock(lastDay) };
  const isDismissed = getDismissedUntil(household.dismissals, dismissal.id) === dismissal.until;
  return isDismissed ? null : { meter, contract, lastDay, dismissal };
}

export function getDeadlineDismissalId(contractId: string): string {
  return `${contractId}/noticeDeadline`;
}

function listOpenDeadlines(household: Household): NoticeDeadline[] {
  return household.contracts.flatMap((contract) => findOpenDeadline(household, contract) ?? []);
}

/** Lists the deadlines between their first reminder and their last day, earliest first. */
export function listApproachingDeadlines(household: Household, today: LocalDate): NoticeDeadline[] {
  const latestDay = addDays(today, Math.max(...LEAD_DAY_COUNTS));
  return sort(
    listOpenDeadlines(household).filter(({ lastDay }) => today <= lastDay && lastDay <= latestDay),
    ({ lastDay }) => lastDay,
  );
}

/** Lists the earliest notifications after `now`. `timeZone` is the device's. */
export function planDeadlineNotifications(
  household: Household,
  now: Instant,
  timeZone: string,
): DeadlineNotification[] {
  const notifications = listOpenDeadlines(household).flatMap((deadline) =>
    LEAD_DAY_COUNTS.map((dayCount) => {
      const wallClock = createWallClock(addDays(deadline.lastDay, -dayCount), NOTIFICATION_TIME);
      return { deadline, firesAt: toInstant(wallClock, timeZone) };
    }),
  );
  return sort(
    notifications.filter(({ firesAt }) => firesAt > now),
    ({ firesAt }) => firesAt,
  ).slice(0, MAX_NOTIFICATION_COUNT);
}
