export type CloudErrorCode =
  /** No response: the device is offline, the connection dropped or the request timed out. */
  | 'unreachable'
  | 'serverError'
  | 'rateLimited'
  | 'invalidRequest'
  /** One backup or batch exceeds the size limit. */
  | 'tooLarge'
  /** The household's backups or sync log would exceed their storage limit. */
  | 'storageFull'
  | 'notFound'
  /** The backup name or the new token is in use. */
  | 'alreadyExists'
  /** The household has moved to another token. */
  | 'tokenRevoked'
  /** The household's data was erased, and `reactivate` has not been called since. */
  | 'erased'
  | 'paymentsUnavailable'
  /** The payment provider refused; `message` is its explanation for the user. */
  | 'paymentFailed'
  | 'alreadySubscribed'
  | 'freeOfferUsed';

/** The only error with which a call to a backend interface rejects. */
export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isCloudError(error: unknown, code: CloudErrorCode): error is CloudError {
  return error instanceof CloudError && error.code === code;
}

/** A revoked token has no household left to act on. The next upload reports that to the user. */
export function ignoreRevokedToken(error: unknown): void {
  if (!isCloudError(error, 'tokenRevoked')) throw error;
}
