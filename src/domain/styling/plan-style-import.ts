import { group } from 'd3-array';

import type { Meter } from '../meters/meter';
import { parseColor } from './parse-color';
import type { StyleRow } from './read-style-file';
import { getGroupName, type StyledHousehold } from './write-style-file';

export type MeterStyle = Pick<Meter, 'color' | 'icon'>;

/** The keys are results of `normalizeName`. */
export interface StyleVocabulary {
  colorsByName: ReadonlyMap<string, string>;
  iconsByName: ReadonlyMap<string, string>;
}

export type StyleSkipReason =
  | 'missingName'
  | 'unknownMeter'
  | 'ambiguousMeter'
  | 'missingStyle'
  | 'invalidColor'
  | 'unknownIcon'
  | 'duplicate'
  | 'unchanged';

export interface StyleChange {
  meter: Meter;
  style: MeterStyle;
}

export interface SkippedStyleRow {
  row: StyleRow;
  reason: StyleSkipReason;
}

/** Each row of the file is in exactly one of the two lists. */
export interface StylePlan {
  changes: StyleChange[];
  skippedRows: SkippedStyleRow[];
}

/** Ignores case, spacing, the Unicode form and typographic apostrophes. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').replaceAll('’', "'").trim().toLowerCase();
}

/** Keeps all of `meters` if none satisfies `predicate`. */
function narrowMeters(meters: Meter[], predicate: (meter: Meter) => boolean): Meter[] {
  const matches = meters.filter(predicate);
  return matches.length > 0 ? matches : meters;
}

function resolveRow(
  row: StyleRow,
  matchingMeters: readonly Meter[],
  { colorsByName, iconsByName }: StyleVocabulary,
): StyleChange | StyleSkipReason {
  if (!row.name) return 'missingName';
  if (matchingMeters.length === 0) return 'unknownMeter';
  if (matchingMeters.length > 1) return 'ambiguousMeter';
  if (!row.color && !row.icon) return 'missingStyle';

  const [meter] = matchingMeters;
  const color = row.color
    ? (parseColor(row.color) ?? colorsByName.get(normalizeName(row.color)))
    : meter.color;
  if (color === undefined) return 'invalidColor';
  const icon = row.icon ? iconsByName.get(normalizeName(row.icon)) : meter.icon;
  if (icon === undefined) return 'unknownIcon';
  return { meter, style: { color, icon } };
}

/** Matches rows to meters by name. The group, then the exact spelling, decide between equal names. */
export function planStyleImport(
  rows: readonly StyleRow[],
  household: StyledHousehold,
  vocabulary: StyleVocabulary,
): StylePlan {
  const metersByName = group(household.meters, ({ name }) => normalizeName(name));
  const listMatchingMeters = (row: StyleRow): Meter[] => {
    const namedMeters = metersByName.get(normalizeName(row.name)) ?? [];
    const groupMeters = narrowMeters(
      namedMeters,
      (meter) => normalizeName(getGroupName(household, meter)) === normalizeName(row.group),
    );
    return narrowMeters(groupMeters, ({ name }) => name === row.name);
  };

  const plan: StylePlan = { changes: [], skippedRows: [] };
  const matchedMeters = new Set<Meter>();
  for (const row of rows) {
    const result = resolveRow(row, listMatchingMeters(row), vocabulary);
    if (typeof result === 'string') {
      plan.skippedRows.push({ row, reason: result });
      continue;
    }
    const { meter, style } = result;
    const isUnchanged = style.color === meter.color && style.icon === meter.icon;
    if (matchedMeters.has(meter)) plan.skippedRows.push({ row, reason: 'duplicate' });
    else if (isUnchanged) plan.skippedRows.push({ row, reason: 'unchanged' });
    else plan.changes.push(result);
    matchedMeters.add(meter);
  }
  return plan;
}
