import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { StorageLimits } from '../../backend/protocol/limits';
import { createLocalCloud } from '../../dev/cloud/local-cloud';
import { createNodeFileStorage } from '../../dev/node/node-files';
import type { CloudServices } from '../../src/cloud/cloud-services';
import { startBackendWithStripe } from '../stripe/stripe-stand-in';
import { MEGABYTE } from '../support/cloud-values';

export const SMALL_LIMITS: StorageLimits = {
  backupCount: 4,
  backupBytes: 2 * MEGABYTE,
  logBatchCount: 6,
  logBytes: 4 * MEGABYTE,
  snapshotBytes: MEGABYTE,
};

async function startLocalCloud() {
  const directory = mkdtempSync(join(tmpdir(), 'local-cloud-'));
  return {
    cloud: createLocalCloud(createNodeFileStorage(directory), SMALL_LIMITS),
    stop: async () => rmSync(directory, { recursive: true }),
  };
}

/** Declares the same tests for each implementation. `cloud` is filled in before they run. */
export function describeImplementations(
  declareTests: (cloud: CloudServices, completeStorePage: (url: string | null) => void) => void,
) {
  describe.each([
    ['the local version', startLocalCloud],
    ['the client and server', () => startBackendWithStripe({ storageLimits: SMALL_LIMITS })],
  ])('%s', (_name, start) => {
    const cloud = {} as CloudServices;
    let implementation: Awaited<ReturnType<typeof start>>;
    beforeAll(async () => {
      implementation = await start();
      Object.assign(cloud, implementation.cloud);
    });
    afterAll(() => implementation.stop());
    declareTests(cloud, (url) => {
      if (url && 'stripe' in implementation) implementation.stripe.completeCheckout(url);
    });
  });
}
