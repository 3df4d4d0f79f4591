import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listReadingsAt } from '../../db/reading-queries';
import type { Meter } from '../../domain/meters/meter';
import {
  checkReading,
  type CounterPoint,
  type ReadingProblem,
} from '../../domain/readings/check-reading';
import type { Reading } from '../../domain/readings/reading';
import type { Instant } from '../../domain/time/time-range';
import { appendTariffName } from '../../i18n/describe-reading';
import { describeDuration } from '../../i18n/describe-time';
import { useFormatter } from '../../i18n/formatter-context';
import { usePrompt, type PromptOptions } from '../../ui/overlay/prompt';
import { getDeliveryRoute } from '../purchases/purchase-routes';
import { useStore } from '../shell/store-context';
import type { ExchangeDraft } from './exchange-draft';

type ReadingReview =
  /** `nextRoute` is a form that the user chose to fill in after saving. */
  | { decision: 'save'; readings: Reading[]; nextRoute?: Href }
  | { decision: 'exchange'; draft: Omit<ExchangeDraft, 'replacedTakenAt'> }
  | { decision: 'duplicateMinute' | 'cancel' };

type ReviewReadings = (
  readings: Reading[],
  replacedTakenAt: Instant | null,
) => Promise<ReadingReview>;
type Warning = Exclude<ReadingProblem, { type: 'duplicateMinute' }>;

export const WARNING_TITLES = {
  lowerThanPrevious: 'readings.lowerThanPrevious.title',
  higherThanNext: 'readings.higherThanNext.title',
  unusuallyHigh: 'readings.unusuallyHigh.title',
  risingLevel: 'tanks.risingLevel.title',
  aboveCapacity: 'tanks.aboveCapacity.title',
} as const;

/** Checks readings against their neighbors, and asks the user about each doubtful one. */
export function useReadingReview(meter: Meter): ReviewReadings {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const showPrompt = usePrompt();

  const createPrompt = (
    warning: Warning,
    reading: Reading,
  ): PromptOptions<'exchange' | 'rollover' | 'keep' | 'delivery'> => {
    const title = appendTariffName(t, t(WARNING_TITLES[warning.type]), reading.tariff);
    const exchangeChoice = { value: 'exchange', label: t('readings.saveAsExchange') } as const;
    const rolloverChoice = { value: 'rollover', label: t('readings.rolledOver') } as const;
    const describeNeighbor = (
      neighbor: CounterPoint,
    ): Record<'value' | 'neighbor' | 'date', string> => ({
      value: formatter.formatReading(reading.valueMicros, meter),
      neighbor: formatter.formatReading(neighbor.valueMicros, meter),
      date: formatter.formatDate(neighbor.takenAt),
    });
    switch (warning.type) {
      case 'lowerThanPrevious':
        return {
          title,
          message: t('readings.lowerThanPrevious.message', describeNeighbor(warning.previous)),
          choices: [warning.rolloverDigits !== null && rolloverChoice, exchangeChoice],
        };
      case 'higherThanNext':
        return {
          title,
          message: t('readings.higherThanNext.message', describeNeighbor(warning.next)),
          choices: [warning.rolloverDigits !== null && rolloverChoice, exchangeChoice],
        };
      case 'risingLevel':
        return {
          title,
          message: t('tanks.risingLevel.message', {
            earlier: formatter.formatReading(warning.earlier.valueMicros, meter),
            earlierDate: formatter.formatDate(warning.earlier.takenAt),
            later: formatter.formatReading(warning.later.valueMicros, meter),
            laterDate: formatter.formatDate(warning.later.takenAt),
          }),
          choices: [
            { value: 'delivery', label: t('tanks.delivery.saveLevelAndAdd') },
            { value: 'keep', label: t('tanks.risingLevel.keep'), variant: 'secondary' },
          ],
        };
      case 'aboveCapacity':
        return {
          title,
          message: t('tanks.aboveCapacity.message', {
            value: formatter.formatReading(reading.valueMicros, meter),
          }),
          choices: [{ value: 'keep', label: t('readings.saveAnyway') }],
        };
      case 'unusuallyHigh':
        return {
          title,
          message: t('readings.unusuallyHigh.message', {
            use: formatter.formatDelta(warning.useMicros, meter.unit),
            duration: describeDuration(t, warning.elapsedMs),
          }),
          choices: [{ value: 'keep', label: t('readings.saveAnyway') }],
        };
    }
  };

  /** Returns the rows to save. A rollover is marked on the later of its two readings. */
  const markRollover = async (
    reading: Reading,
    problem: ReadingProblem | null,
  ): Promise<Reading[]> => {
    if (problem?.type === 'lowerThanPrevious')
      return [{ ...reading, rolloverDigits: problem.rolloverDigits }];
    if (problem?.type !== 'higherThanNext') return [reading];
    const { next, rolloverDigits } = problem;
    const nextReadings = await store.read((database) =>
      listReadingsAt(database, meter.id, next.takenAt),
    );
    const markedReadings = nextReadings
      .filter(({ tariff }) => tariff === reading.tariff)
      .map((nextReading) => ({ ...nextReading, rolloverDigits }));
    return [reading, ...markedReadings];
  };

  return async (readings, replacedTakenAt) => {
    const acceptedReadings: Reading[] = [];
    for (const reading of readings) {
      const { problem } = checkReading(store.getHousehold(), meter, reading, replacedTakenAt);
      if (problem?.type === 'duplicateMinute') return { decision: 'duplicateMinute' };

      const choice = problem ? await showPrompt(createPrompt(problem, reading)) : 'keep';
      if (choice === null) return { decision: 'cancel' };
      if (choice === 'exchange') {
        return {
          decision: 'exchange',
          draft: { readings, isOldMeter: problem?.type === 'higherThanNext' },
        };
      }
      if (choice === 'delivery' && problem?.type === 'risingLevel') {
        const nextRoute = getDeliveryRoute(meter.id, { backdatedTo: problem.later.takenAt });
        return { decision: 'save', readings, nextRoute };
      }
      acceptedReadings.push(...(await markRollover(reading, problem)));
    }
    return { decision: 'save', readings: acceptedReadings };
  };
}
