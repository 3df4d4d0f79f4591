import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../support/property-options';

export const FUZZ_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 500 };

/** Mostly joins `tokens`, so that the text gets past a parser's first check. */
export function createTextArbitrary(tokens: string[], maxLength = 12) {
  const unit = fc.oneof(
    { arbitrary: fc.constantFrom(...tokens), weight: 20 },
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  return fc.string({ unit, maxLength, size: 'max' });
}

/** Generates copies of `document` in which one JSON value, at any depth, is replaced or removed. */
export function createMutationArbitrary<Document extends object>(document: Document) {
  let valueCount = 0;
  JSON.stringify(document, (_, value: unknown) => {
    valueCount++;
    return value;
  });
  const replacementArbitrary = fc.oneof(
    fc.constantFrom<unknown>(undefined, null, '', 'constructor', 0, -1, 0.5, 1e308, [], [null], {}),
    fc.jsonValue(),
  );
  return fc
    .tuple(fc.noBias(fc.integer({ min: 1, max: valueCount - 1 })), replacementArbitrary)
    .map(([replacedIndex, replacement]) => {
      let index = 0;
      const json = JSON.stringify(document, (_, value: unknown) =>
        index++ === replacedIndex ? replacement : value,
      );
      return JSON.parse(json) as Document;
    });
}
