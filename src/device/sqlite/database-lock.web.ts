const LOCK_NAME = 'database';

/** After a reload, the previous page takes a moment to release the lock. */
const BLOCKED_TIMEOUT_MS = 800;

let acquisition: Promise<void> | undefined;

/** Only one tab can open SQLite's files. The lock is held until this tab closes. */
export async function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
  acquisition ??= new Promise((resolve, reject) => {
    const holdLock = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(LOCK_NAME, holdLock).catch(reject);
  });
  const timer = setTimeout(onBlocked, BLOCKED_TIMEOUT_MS);
  await acquisition.finally(() => clearTimeout(timer));
}
