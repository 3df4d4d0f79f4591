import { MAX_KEY_RING_BYTES } from '../../backend/protocol/limits';
import { createBytes, createToken, createUpload, expectCloudError } from '../support/cloud-values';
import { describeImplementations } from './implementations';

describeImplementations((cloud) => {
  const keyRing = createBytes();
  const batch = { head: null, batchId: 'first', content: createBytes() };
  let token: string;
  let newToken: string;
  beforeEach(async () => {
    token = createToken();
    newToken = createToken();
    await cloud.backups.writeFile(token, createUpload('a.json'));
    await cloud.syncLog.push(token, batch);
    await cloud.supporters.claimFreeOffer(token);
  });

  const STORAGE_CALLS = {
    writeFile: () => cloud.backups.writeFile(token, createUpload('b.json')),
    listFiles: () => cloud.backups.listFiles(token),
    readFile: () => cloud.backups.readFile(token, 'a.json'),
    deleteFile: () => cloud.backups.deleteFile(token, 'a.json'),
    pull: () => cloud.syncLog.pull(token, null),
    push: () => cloud.syncLog.push(token, batch),
    pushSnapshotPart: () =>
      cloud.syncLog.pushSnapshotPart(token, { ...batch, index: 0, isLast: true }),
  };
  const pageOptions = { language: 'en', returnTo: 'browserApp' } as const;
  const ALL_CALLS = {
    ...STORAGE_CALLS,
    getHousehold: () => cloud.households.getHousehold(token),
    replaceToken: () => cloud.households.replaceToken(token, createToken(), keyRing),
    erase: () => cloud.households.erase(token),
    reactivate: () => cloud.households.reactivate(token),
    getStatus: () => cloud.supporters.getStatus(token),
    claimFreeOffer: () => cloud.supporters.claimFreeOffer(token),
    startPurchase: () => cloud.supporters.startPurchase(token, 'S', pageOptions),
    startManagement: () => cloud.supporters.startManagement(token, pageOptions),
    transferSubscription: () => cloud.supporters.transferSubscription(token, createToken()),
  };

  test('a read does not create a household', async () => {
    await cloud.backups.listFiles(newToken);
    expect(await cloud.households.getHousehold(newToken)).toEqual({
      state: 'unknown',
      keyRing: null,
    });
  });

  test('a new token keeps the backups, the log and the subscription', async () => {
    await cloud.households.replaceToken(token, newToken, keyRing);
    expect(await cloud.backups.listFiles(newToken)).toHaveLength(1);
    expect((await cloud.syncLog.pull(newToken, null)).batches).toHaveLength(1);
    expect((await cloud.supporters.getStatus(newToken)).subscription?.tier).toBe('XXS');
  });

  test('a token replacement can be repeated after a lost response', async () => {
    await cloud.households.replaceToken(token, newToken, keyRing);
    await cloud.households.replaceToken(token, newToken, keyRing);
    expect(await cloud.households.getHousehold(newToken)).toEqual({ state: 'active', keyRing });
  });

  test.each(Object.entries(ALL_CALLS))('%s refuses a replaced token', async (_name, call) => {
    await cloud.households.replaceToken(token, newToken, keyRing);
    await expectCloudError(call(), 'tokenRevoked');
  });

  test('one of two concurrent token replacements succeeds', async () => {
    const results = await Promise.allSettled([ALL_CALLS.replaceToken(), ALL_CALLS.replaceToken()]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test("a household cannot take another's token", async () => {
    await cloud.backups.writeFile(newToken, createUpload('other.json'));
    await expectCloudError(
      cloud.households.replaceToken(token, newToken, keyRing),
      'alreadyExists',
    );
    expect(await cloud.households.getHousehold(token)).toEqual({ state: 'active', keyRing: null });
  });

  test('an oversized key ring is refused', () =>
    expectCloudError(
      cloud.households.replaceToken(token, newToken, createBytes(MAX_KEY_RING_BYTES + 1)),
      'tooLarge',
    ));

  test.each(Object.entries(STORAGE_CALLS))(
    '%s refuses an erased household',
    async (_name, call) => {
      await cloud.households.erase(token);
      await expectCloudError(call(), 'erased');
    },
  );

  test('erasing deletes the key ring', async () => {
    await cloud.households.replaceToken(token, newToken, keyRing);
    await cloud.households.erase(newToken);
    expect(await cloud.households.getHousehold(newToken)).toEqual({
      state: 'erased',
      keyRing: null,
    });
  });

  test('a reactivated household starts empty', async () => {
    await cloud.households.erase(token);
    await cloud.households.reactivate(token);
    expect(await cloud.backups.listFiles(token)).toEqual([]);
    expect((await cloud.syncLog.pull(token, null)).batches).toEqual([]);
  });

  test('erasing leaves other households alone', async () => {
    await cloud.households.erase(newToken);
    expect(await cloud.backups.listFiles(token)).toHaveLength(1);
  });
});
