/** Makes fast-check's runs repeatable and quick. */
export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 100 };
