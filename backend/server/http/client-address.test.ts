import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { getClientNetwork } from './client-address';

const PROXY_ADDRESS = '198.51.100.1';

test.each([
  ['192.0.2.1', 0, PROXY_ADDRESS],
  ['192.0.2.1', 1, '192.0.2.1'],
  ['192.0.2.1, 198.51.100.2', 2, '192.0.2.1'],
  ['::ffff:192.0.2.1', 1, '192.0.2.1'],
  ['2001:DB8:0:1:aaaa::7', 1, '2001:db8:0:1::/64'],
  ['unknown', 1, PROXY_ADDRESS],
  [undefined, 1, PROXY_ADDRESS],
])('X-Forwarded-For "%s" behind %i proxies gives %s', (forwardedFor, proxyCount, expected) => {
  expect(getClientNetwork(PROXY_ADDRESS, forwardedFor, proxyCount)).toBe(expected);
});

test('nothing that a client puts into X-Forwarded-For changes its address', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.ipV4(), fc.ipV6(), fc.string())), (clientEntries) => {
      const forwardedFor = [...clientEntries, '192.0.2.1'].join(', ');
      expect(getClientNetwork(PROXY_ADDRESS, forwardedFor, 1)).toBe('192.0.2.1');
    }),
    PROPERTY_OPTIONS,
  );
});
