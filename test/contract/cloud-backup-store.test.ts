import { MAX_BACKUP_BYTES } from '../../backend/protocol/limits';
import { createToken, createUpload, expectCloudError, MEGABYTE } from '../support/cloud-values';
import { describeImplementations, SMALL_LIMITS } from './implementations';

describeImplementations((cloud) => {
  let token: string;
  beforeEach(() => {
    token = createToken();
  });

  const listNames = async () => (await cloud.backups.listFiles(token)).map(({ name }) => name);

  test('a new token has no files', async () => {
    expect(await listNames()).toEqual([]);
  });

  test.each([1, 512 * 1024, MEGABYTE + 1])(
    'a file of %i bytes reads back unchanged',
    async (byteCount) => {
      const upload = createUpload('a.json', byteCount);
      await cloud.backups.writeFile(token, upload);
      expect(Buffer.compare(await cloud.backups.readFile(token, 'a.json'), upload.content)).toBe(0);
    },
  );

  test('the list gives the summary, size and time of a file', async () => {
    const upload = createUpload('a.json', 123);
    await cloud.backups.writeFile(token, upload);
    expect(await cloud.backups.listFiles(token)).toEqual([
      {
        name: 'a.json',
        summary: upload.summary,
        byteCount: 123,
        storedAt: expect.closeTo(Date.now(), -6),
      },
    ]);
  });

  test('the list is sorted by name', async () => {
    for (const name of ['b.json', 'a.json', 'a-2.json'])
      await cloud.backups.writeFile(token, createUpload(name));
    expect(await listNames()).toEqual(['a-2.json', 'a.json', 'b.json']);
  });

  test('a name is never overwritten', async () => {
    const first = createUpload('a.json');
    await cloud.backups.writeFile(token, first);
    await expectCloudError(cloud.backups.writeFile(token, createUpload('a.json')), 'alreadyExists');
    expect(await cloud.backups.readFile(token, 'a.json')).toEqual(first.content);
  });

  test('a repeated upload succeeds, even if it filled the storage', async () => {
    const upload = createUpload('a.json', SMALL_LIMITS.backupBytes);
    await cloud.backups.writeFile(token, upload);
    await cloud.backups.writeFile(token, upload);
    expect(await listNames()).toEqual(['a.json']);
  });

  test('a deleted file is gone', async () => {
    await cloud.backups.writeFile(token, createUpload('a.json'));
    await cloud.backups.deleteFile(token, 'a.json');
    expect(await listNames()).toEqual([]);
    await expectCloudError(cloud.backups.readFile(token, 'a.json'), 'notFound');
  });

  test('another household can neither list, read nor delete a file', async () => {
    const otherToken = createToken();
    await cloud.backups.writeFile(otherToken, createUpload('other.json'));
    await cloud.backups.writeFile(token, createUpload('a.json'));

    await expectCloudError(cloud.backups.readFile(otherToken, 'a.json'), 'notFound');
    await cloud.backups.deleteFile(otherToken, 'a.json');
    expect(await listNames()).toEqual(['a.json']);
  });

  test('concurrent uploads cannot exceed the file count', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 10 }, (_, index) =>
        cloud.backups.writeFile(token, createUpload(`${index}.json`)),
      ),
    );
    const errorCodes = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason.code : [],
    );
    expect(errorCodes).toEqual(Array(10 - SMALL_LIMITS.backupCount).fill('storageFull'));
    expect(await listNames()).toHaveLength(SMALL_LIMITS.backupCount);
  });

  test('a full storage takes a file again after a deletion', async () => {
    await cloud.backups.writeFile(token, createUpload('a.json', SMALL_LIMITS.backupBytes));
    await expectCloudError(cloud.backups.writeFile(token, createUpload('b.json')), 'storageFull');
    await cloud.backups.deleteFile(token, 'a.json');
    await cloud.backups.writeFile(token, createUpload('b.json'));
    expect(await listNames()).toEqual(['b.json']);
  });

  test('an oversized file is refused', async () => {
    const upload = { ...createUpload(), content: new Uint8Array(MAX_BACKUP_BYTES + 1) };
    await expectCloudError(cloud.backups.writeFile(token, upload), 'tooLarge');
  });

  test.each(['', '..', 'a/b.json', 'a b.json', 'a'.repeat(101)])(
    'the name "%s" is refused',
    (name) =>
      expectCloudError(cloud.backups.writeFile(token, createUpload(name)), 'invalidRequest'),
  );

  test('a malformed token is refused', () =>
    expectCloudError(cloud.backups.listFiles('1234'), 'invalidRequest'));
});
