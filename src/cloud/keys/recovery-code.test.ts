import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { formatRecoveryCode, parseRecoveryCode } from './recovery-code';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const secretArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });
const secret = Uint8Array.from({ length: 16 }, (_, index) => index);
const code = formatRecoveryCode(secret);

test('a code is eight groups of four characters', () => {
  expect(code).toBe('000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6');
});

test('a code gives back its secret', () => {
  fc.assert(
    fc.property(secretArbitrary, (secret) => {
      expect(parseRecoveryCode(formatRecoveryCode(secret))).toEqual({ secret });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['lower case', code.toLowerCase()],
  ['no separators', code.replaceAll('-', '')],
  ['spaces and line ends', ` ${code.replaceAll('-', ' \u00a0\r\n')} `],
  ['typographic dashes', code.replaceAll('-', '–')],
  ['O for 0 and l for 1', code.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['the text of the saved file around it', `Zählerstände: Code\n\n${code}\n\nKeep it private.`],
])('a code with %s is accepted', (_, text) => {
  expect(parseRecoveryCode(text)).toEqual({ secret });
});

test('any one wrong character fails the checksum', () => {
  const characters = [...code.replaceAll('-', '')];
  for (const [index, original] of characters.entries()) {
    for (const replacement of ALPHABET.replace(original, ''))
      expect(parseRecoveryCode(characters.with(index, replacement).join('')).problem).toBe(
        'wrongChecksum',
      );
  }
});

test('a short code is refused with its length', () => {
  expect(parseRecoveryCode(code.slice(0, -1))).toEqual({
    problem: 'wrongLength',
    characterCount: 31,
  });
});
