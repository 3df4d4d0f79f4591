import { randomBytes } from 'node:crypto';

export const MEGABYTE = 1024 * 1024;

export function createToken() {
  return randomBytes(32).toString('hex');
}

export function createBytes(byteCount = 20) {
  return new Uint8Array(randomBytes(byteCount));
}

export function createUpload(name = 'backup-20250725-1000.json', byteCount = 100) {
  return { name, summary: createBytes(), content: createBytes(byteCount) };
}

export async function expectCloudError(call: Promise<unknown>, code: string) {
  await expect(call).rejects.toMatchObject({ code });
}
