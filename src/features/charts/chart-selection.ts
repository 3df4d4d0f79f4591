import { startTransition, useMemo, useOptimistic } from 'react';

import type { DeviceSetting } from '../../db/device-settings';
import { createChartContext, type ChartContext } from '../../domain/charts/chart-context';
import { createTwelveMonthInterval, type ChartInterval } from '../../domain/charts/chart-interval';
import {
  createMeterSubject,
  getSubjectRange,
  listChartSubjects,
  type ChartSubject,
} from '../../domain/charts/chart-subject';
import type { Household } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { getPeriodStart } from '../../domain/time/periods';
import { useDeviceSetting, useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { useWrite } from '../shell/use-write';

export interface ChartSelection {
  /** Null, or a key that no longer exists, selects the first subject with consumption. */
  subjectKey: string | null;
  /** Null until the user chooses one. */
  interval: ChartInterval | null;
  showsTemperature: boolean;
}

export type UpdateSelection = (changes: Partial<ChartSelection>) => void;

export const CHART_SELECTION: DeviceSetting<ChartSelection> = {
  key: 'chartSelection',
  defaultValue: {
    subjectKey: null,
    interval: null,
    showsTemperature: false,
  },
};

/** Selects the twelve months up to the meter's last reading. */
export function createRecentSelection(household: Household, meter: Meter): ChartSelection {
  const dataRange = getSubjectRange(household, createMeterSubject(meter));
  return {
    subjectKey: meter.id,
    interval: dataRange && createTwelveMonthInterval(dataRange, household.settings.timeZone),
    showsTemperature: false,
  };
}

/** The Charts tab's selection. A change shows at once, while it is still being stored. */
export function useStoredSelection(): [ChartSelection, UpdateSelection] {
  const write = useWrite();
  const [selection, showSelection] = useOptimistic(useDeviceSetting(CHART_SELECTION));
  const updateSelection: UpdateSelection = (changes) =>
    startTransition(async () => {
      const newSelection = { ...selection, ...changes };
      showSelection(newSelection);
      await write((writer) => writer.setDeviceSetting(CHART_SELECTION, newSelection));
    });
  return [selection, updateSelection];
}

interface ResolvedSelection {
  subjects: ChartSubject[];
  /** Undefined in a household without meters. */
  subject: ChartSubject | undefined;
  /** Null while `subject` has no consumption. */
  context: ChartContext | null;
}

export function useResolvedSelection(selection: ChartSelection): ResolvedSelection {
  const household = useHousehold();
  // Rounding to the day keeps the charts from being recomputed every minute.
  const now = getPeriodStart(useCurrentTime(), 'day', household.settings.timeZone);
  const subjects = useMemo(() => listChartSubjects(household), [household]);
  return useMemo(() => {
    const { subjectKey, ...options } = selection;
    const subject =
      subjects.find(({ key }) => key === subjectKey) ??
      subjects.find((candidate) => getSubjectRange(household, candidate)) ??
      subjects.at(0);
    const context = subject ? createChartContext(household, { ...options, subject, now }) : null;
    return { subjects, subject, context };
  }, [household, subjects, selection, now]);
}
