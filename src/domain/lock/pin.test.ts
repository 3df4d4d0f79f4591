import { pbkdf2Sync } from 'node:crypto';

import { hashPin, isValidPin, verifyPin } from './pin';

test.each(['0000', '12345', '12345678'])('accepts the PIN %j', (pin) => {
  expect(isValidPin(pin)).toBe(true);
});

test.each(['', '123', '123456789', '12a4', '12 34', '1234\n', '١٢٣٤'])(
  'refuses to hash the PIN %j',
  (pin) => {
    expect(() => hashPin(pin, 'salt')).toThrow('pin must have 4 to 8 digits');
  },
);

test('the digest is PBKDF2-HMAC-SHA-256', () => {
  const { digest, iterationCount } = hashPin('2468', 'salt');
  expect(digest).toBe(pbkdf2Sync('2468', 'salt', iterationCount, 32, 'sha256').toString('hex'));
});

test.each([
  ['02468', true],
  ['2468', false],
  ['024680', false],
])('verifying %s against 02468 returns %s', (pin, expected) => {
  expect(verifyPin(pin, hashPin('02468', 'salt'))).toBe(expected);
});
