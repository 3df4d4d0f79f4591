import { groups as groupByKey } from 'd3-array';

import { getCurveRange, type Curve } from '../curve/curve';
import { getMeterCurve, getTariffCurve } from '../curve/meter-curve';
import type { Household } from '../household';
import { listArchivedMeters, listMeterSections } from '../meters/arrangement';
import type { Group } from '../meters/group';
import { listTariffs, type Meter } from '../meters/meter';
import { earnsIncome, getMeterFlow, type MeterFlow } from '../solar/meter-flow';
import { getEnclosingRange, type TimeRange } from '../time/time-range';
import type { SeriesIdentity } from './chart-data';
import { getQuantityKey, selectDistinctMeters } from './group-members';

const GROUP_COLOR = '#4263eb';

/** What the charts are about: one meter, or the meters of a group that share a quantity. */
export interface ChartSubject {
  /** For a meter, its id. */
  key: string;
  name: string;
  /** For a series that stands for the whole subject. */
  color: string;
  /** The meters whose consumption is added. Never empty; all have the same unit. */
  meters: Meter[];
  /** All meters of the group, since costs add across units. Null for a single meter. */
  groupMeters: Meter[] | null;
}

/** One layer of a stack of consumption or cost. */
export type StackPart = SeriesIdentity & { color: string; curve: Curve };

export function createMeterSubject(meter: Meter): ChartSubject {
  return {
    key: meter.id,
    name: meter.name,
    color: meter.color,
    meters: [meter],
    groupMeters: null,
  };
}

/** Returns one subject for each quantity. Generation and export count only towards its costs. */
function listGroupSubjects(household: Household, group: Group, members: Meter[]): ChartSubject[] {
  const groupMeters = members.filter((meter) => getCurveRange(getMeterCurve(household, meter)));
  if (groupMeters.length < 2) return [];
  const consumingMeters = groupMeters.filter(
    (meter) => !earnsIncome(getMeterFlow(household, meter)),
  );
  return groupByKey(consumingMeters, getQuantityKey).map(([quantityKey, meters]) => ({
    key: `${group.id}/${quantityKey}`,
    name: group.name,
    color: GROUP_COLOR,
    meters: selectDistinctMeters(household, meters),
    groupMeters,
  }));
}

/** In the order of the Meters screen, each group after its meters. Archived meters come last. */
export function listChartSubjects(household: Household): ChartSubject[] {
  const activeSubjects = listMeterSections(household).flatMap(({ group, meters }) => [
    ...meters.map(createMeterSubject),
    ...(group ? listGroupSubjects(household, group, meters) : []),
  ]);
  return [...activeSubjects, ...listArchivedMeters(household).map(createMeterSubject)];
}

export function getSubjectFlow(household: Household, subject: ChartSubject): MeterFlow {
  return subject.groupMeters ? 'consumption' : getMeterFlow(household, subject.meters[0]);
}

export function listConsumptionParts(
  household: Household,
  { meters, groupMeters }: ChartSubject,
): StackPart[] {
  return meters.flatMap((meter): StackPart[] => {
    const { name, color } = meter;
    if (groupMeters)
      return [{ role: 'meter', name, color, curve: getMeterCurve(household, meter) }];
    return listTariffs(meter).map((tariff) => ({
      role: tariff === 'single' ? getMeterFlow(household, meter) : tariff,
      color,
      curve: getTariffCurve(household, meter, tariff),
    }));
  });
}

/** Spans all known consumption of the subject. Null if there is none. */
export function getSubjectRange(household: Household, subject: ChartSubject): TimeRange | null {
  const ranges = listConsumptionParts(household, subject).flatMap(
    (part) => getCurveRange(part.curve) ?? [],
  );
  return getEnclosingRange(ranges);
}
