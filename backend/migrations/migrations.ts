import { INITIAL_SCHEMA } from './001-initial-schema';

/**
 * A migration's version is its index plus 1, so only append. Each must leave the schema usable by
 * the previous release, which is still running during a rolling update.
 */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
