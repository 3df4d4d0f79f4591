import pLimit from 'p-limit';

import { TOKEN_PATTERN } from '../../backend/protocol/storage';
import { CloudError } from '../../src/cloud/cloud-error';
import type { Subscription } from '../../src/cloud/supporter-store';
import type { SyncCursor } from '../../src/cloud/sync-log';
import type { FileDirectory, OpenDirectory } from '../../src/device/files/file-directory';

const ROOT_DIRECTORY = 'local-cloud';
const INDEX_FILE_NAME = 'households.json';

export interface LocalBatch extends SyncCursor {
  byteCount: number;
  isSnapshot: boolean;
}

/** Byte strings are arrays of numbers, so that the index is plain JSON. */
export interface LocalHousehold {
  id: number;
  token: string;
  revokedTokens: string[];
  keyRing: number[] | null;
  state: 'unknown' | 'active' | 'erased';
  backups: { name: string; summary: number[]; byteCount: number; storedAt: number }[];
  batches: LocalBatch[];
  stagedParts: LocalBatch[];
  paidSubscription: Subscription | null;
  freeOfferEndsAt: number | null;
}

type Operation<Result> = (
  household: LocalHousehold,
  households: LocalHousehold[],
) => Result | Promise<Result>;

/** Appends a household in the state `unknown` if `token` opens none. */
export function findOrAddHousehold(households: LocalHousehold[], token: string): LocalHousehold {
  if (!TOKEN_PATTERN.test(token))
    throw new CloudError('invalidRequest', 'token must be 64 lower-case hex digits');
  if (households.some(({ revokedTokens }) => revokedTokens.includes(token)))
    throw new CloudError('tokenRevoked', 'The household has moved to another token');
  const existing = households.find((household) => household.token === token);
  if (existing) return existing;

  const added: LocalHousehold = {
    id: households.length + 1,
    token,
    revokedTokens: [],
    keyRing: null,
    state: 'unknown',
    backups: [],
    batches: [],
    stagedParts: [],
    paidSubscription: null,
    freeOfferEndsAt: null,
  };
  households.push(added);
  return added;
}

export function assertNotErased({ state }: LocalHousehold): void {
  if (state === 'erased') throw new CloudError('erased', 'The household has been erased');
}

/** Keeps an index of households, and their files, in a directory of its own on the device. */
export class LocalState {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly openDirectory: OpenDirectory) {}

  openFiles({ id }: LocalHousehold, kind: 'backups' | 'batches'): FileDirectory {
    return this.openDirectory(`${ROOT_DIRECTORY}/${id}/${kind}`);
  }

  readHousehold<Result>(token: string, operation: Operation<Result>): Promise<Result> {
    return this.runExclusively(async () => {
      try {
        const index = await this.openDirectory(ROOT_DIRECTORY).readFile(INDEX_FILE_NAME);
        const households = JSON.parse(
          index ? new TextDecoder().decode(index) : '[]',
        ) as LocalHousehold[];
        return await operation(findOrAddHousehold(households, token), households);
      } catch (cause) {
        if (cause instanceof CloudError) throw cause;
        throw new CloudError('serverError', `Access to ${ROOT_DIRECTORY} failed`, { cause });
      }
    });
  }

  /** Saves the changes that `operation` makes to its arguments, unless it throws. */
  updateHousehold<Result>(token: string, operation: Operation<Result>): Promise<Result> {
    return this.readHousehold(token, async (household, households) => {
      const result = await operation(household, households);
      for (const added of households.filter(({ state }) => state === 'unknown'))
        added.state = 'active';
      const index = new TextEncoder().encode(JSON.stringify(households));
      await this.openDirectory(ROOT_DIRECTORY).writeFile(INDEX_FILE_NAME, index);
      return result;
    });
  }
}
