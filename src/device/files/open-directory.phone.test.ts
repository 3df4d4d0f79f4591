import { File } from 'expo-file-system';

import { openDirectory } from './open-directory';

const bytes = Uint8Array.of(1, 2, 3, 4);

afterEach(() => jest.restoreAllMocks());

test('a directory that does not exist is empty', async () => {
  const directory = openDirectory('missing');
  expect(await directory.listFiles()).toEqual([]);
  expect(await directory.readFile('file')).toBeNull();
});

test('a written file is listed, and read whole or from its start', async () => {
  const directory = openDirectory('nested/written');
  await directory.writeFile('file', bytes);
  expect(await directory.listFiles()).toEqual([{ name: 'file', byteCount: 4 }]);
  expect(await directory.readFile('file')).toEqual(bytes);
  expect(await directory.readFile('file', 2)).toEqual(Uint8Array.of(1, 2));
});

test('a write that stops early without an error fails and keeps the previous file', async () => {
  const directory = openDirectory('short-write');
  await directory.writeFile('file', bytes);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => undefined);

  await expect(directory.writeFile('file', Uint8Array.of(9))).rejects.toThrow('ENOSPC');
  expect(await directory.listFiles()).toEqual([{ name: 'file', byteCount: 4 }]);
});
