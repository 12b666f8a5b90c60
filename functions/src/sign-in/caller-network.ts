import type { IncomingMessage } from 'node:http';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** One subscriber controls a whole /64, so its addresses share a limit. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(Math.max(IPV6_GROUP_COUNT - head.length - tail.length, 0)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Returns the caller's IPv4 address or IPv6 prefix. Google's front end writes the last entry of
 * X-Forwarded-For. Earlier entries, and therefore Express's `request.ip`, can come from the client.
 */
export function getCallerNetwork({ headers, socket }: Pick<IncomingMessage, 'headers' | 'socket'>): string {
  const forwardedAddress = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  const address = forwardedAddress ?? socket.remoteAddress ?? '';
  return address.includes('.') ? address : getIpv6Prefix(address);
}
