import { group } from 'd3-array';

import {
  buildCollections,
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
} from '../records';
import { isSameLabel, type MeterMatch } from './match-meters';

interface AnyRecord {
  id: string;
  meterId?: string | null;
}

/** Two devices that enter the same contract or reminder differ in these fields only. */
const ORIGIN_FIELDS = ['id', 'savedAt'];

function getContentKey(record: AnyRecord): string {
  const fields = Object.entries(record).filter(([name]) => !ORIGIN_FIELDS.includes(name));
  return JSON.stringify(fields.sort(([first], [second]) => (first < second ? -1 : 1)));
}

/** Replaces ids in `id` and in every field named `…Id`, at any depth. */
function replaceIds(record: AnyRecord, newIds: ReadonlyMap<string, string>): AnyRecord {
  const result = JSON.parse(JSON.stringify(record), (name, value: unknown) =>
    typeof value === 'string' && (name === 'id' || name.endsWith('Id'))
      ? (newIds.get(value) ?? value)
      : value,
  ) as AnyRecord;
  if (!record.meterId || !result.meterId) return result;
  // An id may derive from the meter's id, as an exchange's does.
  return { ...result, id: result.id.replace(record.meterId, result.meterId) };
}

/** Pairs the ids of a meter's records that were entered on both sides. Each id is used once. */
function matchDuplicates(
  local: readonly AnyRecord[],
  remote: readonly AnyRecord[],
): [string, string][] {
  const listUnshared = (
    records: readonly AnyRecord[],
    others: readonly AnyRecord[],
  ): AnyRecord[] => {
    const otherIds = new Set(others.map(({ id }) => id));
    return records.filter(({ id, meterId }) => meterId && !otherIds.has(id));
  };
  const candidatesByContent = group(listUnshared(remote, local), getContentKey);
  return listUnshared(local, remote).flatMap((record): [string, string][] => {
    const duplicate = candidatesByContent.get(getContentKey(record))?.pop();
    return duplicate ? [[record.id, duplicate.id]] : [];
  });
}

/**
 * Returns the records of a joining device. The meters in `matches`, groups of the same name and
 * records of the same content take their ids in `remote`, and references to them follow.
 */
export function adaptCollections(
  local: Collections,
  remote: Collections,
  matches: readonly MeterMatch[],
): Collections {
  const newIds = new Map(matches.map((match) => [match.local.id, match.remote.id]));
  const adaptRecords = (name: CollectionName): AnyRecord[] =>
    local[name].map((record) => replaceIds(record, newIds));

  for (const localGroup of local.groups) {
    const remoteGroup =
      remote.groups.find(({ id }) => id === localGroup.id) ??
      remote.groups.find(({ name }) => isSameLabel(name, localGroup.name));
    if (remoteGroup) newIds.set(localGroup.id, remoteGroup.id);
  }
  for (const name of COLLECTION_NAMES) {
    for (const [localId, remoteId] of matchDuplicates(adaptRecords(name), remote[name]))
      newIds.set(localId, remoteId);
  }
  return buildCollections(adaptRecords);
}
