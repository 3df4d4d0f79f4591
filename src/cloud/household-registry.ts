export interface CloudHousehold {
  /** A token is `unknown` until its first write creates the household. Its reads are empty. */
  state: 'unknown' | 'active' | 'erased';
  /** The ciphertext that the last `replaceToken` stored, or null. */
  keyRing: Uint8Array | null;
}

/** The household that a token opens. Backups, the sync log and the subscription belong to it. */
export interface HouseholdRegistry {
  getHousehold(token: string): Promise<CloudHousehold>;
  /**
   * Atomically moves the household to `newToken` and stores `keyRing` (at most 16 kB). Every later
   * call with `token` rejects with `tokenRevoked`, except a repeat of this one, which succeeds.
   */
  replaceToken(token: string, newToken: string, keyRing: Uint8Array): Promise<void>;
  /**
   * Deletes the backups, the sync log and the key ring, and ends the subscription. Backup and sync
   * calls then reject with `erased`, on every device, until `reactivate`.
   */
  erase(token: string): Promise<void>;
  /** Call only when a user turns the cloud on again. */
  reactivate(token: string): Promise<void>;
}
