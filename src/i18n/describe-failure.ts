import type { TFunction } from 'i18next';

const MAX_DETAIL_LENGTH = 200;

/** Drizzle wraps SQLite's error in one whose message is the whole statement. */
export function getRootCauseMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getRootCauseMessage(error.cause) : error.message.slice(0, MAX_DETAIL_LENGTH);
}

export function describeWriteFailure(t: TFunction, error: unknown): string {
  return t('form.writeFailure', { cause: getRootCauseMessage(error) });
}
