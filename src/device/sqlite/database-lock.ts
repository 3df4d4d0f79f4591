/** A phone runs one instance of the app, so its database is never held by another. */
export const acquireDatabaseLock: (onBlocked: () => void) => Promise<void> = () =>
  Promise.resolve();
