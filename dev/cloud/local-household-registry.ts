import { assertMaxSize } from '../../backend/client/request-checks';
import { MAX_KEY_RING_BYTES } from '../../backend/protocol/limits';
import { CloudError } from '../../src/cloud/cloud-error';
import type { HouseholdRegistry } from '../../src/cloud/household-registry';
import type { LocalState } from './local-state';

export function createLocalHouseholdRegistry(localState: LocalState): HouseholdRegistry {
  return {
    getHousehold: (token) =>
      localState.readHousehold(token, ({ state, keyRing }) => ({
        state,
        keyRing: keyRing && Uint8Array.from(keyRing),
      })),

    async replaceToken(token, newToken, keyRing) {
      assertMaxSize('keyRing', keyRing, MAX_KEY_RING_BYTES);
      const isRepeat = await localState
        .readHousehold(newToken, ({ revokedTokens }) => revokedTokens.includes(token))
        .catch(() => false);
      if (isRepeat) return;

      await localState.updateHousehold(token, (household, households) => {
        if (households.some((other) => [other.token, ...other.revokedTokens].includes(newToken)))
          throw new CloudError('alreadyExists', 'newToken has been used before');
        household.revokedTokens.push(token);
        household.token = newToken;
        household.keyRing = [...keyRing];
      });
    },

    erase: (token) =>
      localState.updateHousehold(token, async (household) => {
        for (const kind of ['backups', 'batches'] as const) {
          const files = localState.openFiles(household, kind);
          for (const { name } of await files.listFiles()) await files.deleteFile(name);
          household[kind] = [];
        }
        household.state = 'erased';
        household.keyRing = null;
        household.stagedParts = [];
        household.paidSubscription = null;
        if (household.freeOfferEndsAt !== null) household.freeOfferEndsAt = 0;
      }),

    async reactivate(token) {
      if (await localState.readHousehold(token, ({ state }) => state !== 'erased')) return;
      await localState.updateHousehold(token, (household) => {
        household.state = 'active';
      });
    },
  };
}
