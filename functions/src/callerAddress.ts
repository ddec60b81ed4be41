import { isIPv6 } from 'node:net';

import type { IncomingRequest } from './request';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** One subscriber controls a whole /64, so `2001:db8::1` becomes `2001:db8:0:0`. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/**
 * Returns the network address that rate limits count by. Google's front end appends the address of the connection to
 * `X-Forwarded-For`. The earlier entries, and so Express's `request.ip`, are the client's own text.
 */
export function getCallerAddress({ rawRequest }: IncomingRequest): string {
  const lastEntry = String(rawRequest.headers['x-forwarded-for'] ?? '')
    .split(',')
    .at(-1);
  const address = (lastEntry?.trim() || rawRequest.socket.remoteAddress || 'unknown').replace(/^::ffff:/i, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
