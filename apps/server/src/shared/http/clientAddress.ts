import { isIP, isIPv6 } from 'node:net';
import { expandIPv6 } from 'hono/utils/ipaddr';

const IPV6_PREFIX_GROUP_COUNT = 4;

interface RequestOrigin {
  socketAddress: string;
  forwardedFor: string | undefined;
  trustedProxyCount: number;
}

/** One subscriber controls a whole IPv6 /64, so the prefix counts as one address. */
function normalizeAddress(address: string): string {
  const unmappedAddress = address.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(unmappedAddress)) return unmappedAddress;
  return `${expandIPv6(unmappedAddress).split(':', IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Each trusted proxy appends its peer's address to X-Forwarded-For. Entries before those come from
 * the client, and are never read.
 */
export function resolveClientAddress(origin: RequestOrigin): string {
  const { socketAddress, forwardedFor = '', trustedProxyCount } = origin;
  const hops = [...forwardedFor.split(','), socketAddress];
  const address = hops.at(-1 - trustedProxyCount)?.trim() ?? '';
  return normalizeAddress(isIP(address) ? address : socketAddress);
}
