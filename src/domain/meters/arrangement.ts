import type { Household } from '../household';
import { sortRecords } from '../records';
import type { Group } from './group';
import type { Meter } from './meter';

export interface MeterSection {
  /** Null for the meters without a group. */
  group: Group | null;
  meters: Meter[];
}

/** Lists the active meters in display order: those without a group, then each group's. */
export function listMeterSections({
  groups,
  meters,
}: Pick<Household, 'groups' | 'meters'>): MeterSection[] {
  const activeMeters = sortRecords(meters.filter((meter) => !meter.archived));
  // Another device may have deleted a meter's group.
  const findGroup = (meter: Meter): Group | null =>
    groups.find(({ id }) => id === meter.groupId) ?? null;
  return [null, ...sortRecords(groups)].map((group) => ({
    group,
    meters: activeMeters.filter((meter) => findGroup(meter) === group),
  }));
}

export function listActiveMeters(household: Pick<Household, 'groups' | 'meters'>): Meter[] {
  return listMeterSections(household).flatMap((section) => section.meters);
}

export function listArchivedMeters({ meters }: Pick<Household, 'meters'>): Meter[] {
  return sortRecords(meters.filter((meter) => meter.archived));
}

export type ArrangementRow = { type: 'group'; record: Group } | { type: 'meter'; record: Meter };

export function listArrangementRows(sections: readonly MeterSection[]): ArrangementRow[] {
  return sections.flatMap(({ group, meters }): ArrangementRow[] => [
    ...(group ? [{ type: 'group' as const, record: group }] : []),
    ...meters.map((record) => ({ type: 'meter' as const, record })),
  ]);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const others = items.filter((_, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), items[fromIndex], ...others.slice(toIndex)];
}

/** A heading that moves at all passes at least one group, although it may pass no other heading. */
function moveGroup(rows: readonly ArrangementRow[], fromIndex: number, toIndex: number): Group[] {
  const listGroupsUpTo = (rowIndex: number): Group[] =>
    rows.slice(0, rowIndex + 1).flatMap((row) => (row.type === 'group' ? [row.record] : []));
  const groupIndex = listGroupsUpTo(fromIndex).length - 1;
  const targetIndex = listGroupsUpTo(toIndex).length - 1;
  const newIndex =
    toIndex > fromIndex ? Math.max(targetIndex, groupIndex + 1) : Math.max(targetIndex, 0);
  return moveItem(listGroupsUpTo(rows.length), groupIndex, newIndex).map((group, sortIndex) => ({
    ...group,
    sortIndex,
  }));
}

/**
 * Returns the records that change when a row moves. A meter joins the group whose heading is
 * above its new position. A group takes its meters along.
 */
export function moveArrangementRow(
  rows: readonly ArrangementRow[],
  fromIndex: number,
  toIndex: number,
): { groups: Group[]; meters: Meter[] } {
  if (rows[fromIndex].type === 'group')
    return { groups: moveGroup(rows, fromIndex, toIndex), meters: [] };

  const meters: Meter[] = [];
  let groupId: string | null = null;
  moveItem(rows, fromIndex, toIndex).forEach(({ type, record }, sortIndex) => {
    if (type === 'group') groupId = record.id;
    else if (record.groupId !== groupId || record.sortIndex !== sortIndex)
      meters.push({ ...record, groupId, sortIndex });
  });
  return { groups: [], meters };
}
