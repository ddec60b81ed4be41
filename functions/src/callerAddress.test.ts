import { getCallerAddress } from './callerAddress';
import type { IncomingRequest } from './request';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:0DB8:0:00a1:5:6:7:8', '2001:db8:0:a1'],
  [undefined, '192.0.2.1'],
])('counts X-Forwarded-For %s as %s', (forwardedFor, expectedAddress) => {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor }, socket: { remoteAddress: '192.0.2.1' } };

  expect(getCallerAddress({ rawRequest } as unknown as IncomingRequest)).toBe(expectedAddress);
});
