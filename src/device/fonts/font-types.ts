export type FontWeight = 'regular' | 'semibold';

/** The contents of one TrueType file for each weight. */
export type FontFiles = Record<FontWeight, Uint8Array>;
