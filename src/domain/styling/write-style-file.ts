import { writeCsv } from '../export/csv-writer';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { sortRecords } from '../records';

const FORMATS = {
  de: { header: ['Zähler', 'Farbe', 'Symbol', 'Gruppe'], decimalMark: ',' },
  en: { header: ['Meter', 'Colour', 'Icon', 'Group'], decimalMark: '.' },
} as const;

export type StyledHousehold = Pick<Household, 'groups' | 'meters'>;

/** Empty for a meter without a group. */
export function getGroupName({ groups }: StyledHousehold, meter: Meter): string {
  return groups.find(({ id }) => id === meter.groupId)?.name ?? '';
}

export function writeStyleFile(household: StyledHousehold, language: keyof typeof FORMATS): string {
  const { header, decimalMark } = FORMATS[language];
  const rows = sortRecords(household.meters).map((meter) => [
    meter.name,
    meter.color,
    meter.icon,
    getGroupName(household, meter),
  ]);
  return writeCsv([header, ...rows], decimalMark);
}
