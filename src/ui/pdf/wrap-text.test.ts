import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { wrapText } from './wrap-text';

const countCharacters = (text: string) => [...text].length;
const anyText = fc.string({ unit: fc.constantFrom(...'abc -/\n\t\u00a0👍'), maxLength: 80 });
const anyWidth = fc.integer({ min: 1, max: 20 });

test('a number stays with its unit', () => {
  expect(wrapText('used 120\u00a0kWh', 9, countCharacters)).toEqual(['used', '120\u00a0kWh']);
});

test('no line is wider than the limit', () => {
  fc.assert(
    fc.property(anyText, anyWidth, (text, maxWidth) => {
      const widths = wrapText(text, maxWidth, countCharacters).map(countCharacters);
      expect(Math.max(...widths)).toBeLessThanOrEqual(maxWidth);
    }),
    PROPERTY_OPTIONS,
  );
});

test('wrapping removes only white space', () => {
  fc.assert(
    fc.property(anyText, anyWidth, (text, maxWidth) => {
      const wrapped = wrapText(text, maxWidth, countCharacters).join('');
      expect(wrapped.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    PROPERTY_OPTIONS,
  );
});
