import { buildCollections, type Collections } from '../records';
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

/**
 * Returns the records that a joining device contributes. The meters in `matches` and groups of the
 * same name take the ids of `remote`, and a meter's records that `remote` also has are left out.
 */
export function adaptCollections(
  local: Collections,
  remote: Collections,
  matches: readonly MeterMatch[],
): Collections {
  const newIds = new Map(matches.map((match) => [match.local.id, match.remote.id]));
  for (const group of local.groups) {
    const remoteGroup =
      remote.groups.find(({ id }) => id === group.id) ??
      remote.groups.find(({ name }) => isSameLabel(name, group.name));
    if (remoteGroup) newIds.set(group.id, remoteGroup.id);
  }

  return buildCollections((name) => {
    const remoteContentKeys = new Set(remote[name].map(getContentKey));
    return local[name]
      .map((record) => replaceIds(record, newIds))
      .filter((record) => !record.meterId || !remoteContentKeys.has(getContentKey(record)));
  });
}
