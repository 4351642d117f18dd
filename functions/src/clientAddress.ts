import { isIPv4, isIPv6 } from 'node:net';

/** Callers without a usable address share one set of counters. */
const UNKNOWN_ADDRESS = 'unknown';
const IPV6_GROUP_COUNT = 8;

/** A subscriber holds a whole /64 network, so its addresses count as one. */
function getIpv6Network(address: string): string {
  const [leadingGroups = [], trailingGroups = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill(
    '0',
  );
  const networkGroups = [...leadingGroups, ...omittedGroups, ...trailingGroups].slice(
    0,
    IPV6_GROUP_COUNT / 2,
  );
  return `${networkGroups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * Returns the entry that the platform appended to the X-Forwarded-For header. A client controls all earlier ones.
 * `trustedProxyCount` is the number of entries that the operator's own proxies append after it.
 */
export function getClientAddress(forwardedFor: string | undefined, trustedProxyCount: number): string {
  const entry = forwardedFor?.split(',').at(-1 - trustedProxyCount) ?? '';
  const address = entry.trim().replace(/^::ffff:(?=\d+\.)/i, '');
  if (isIPv4(address)) return address;
  return isIPv6(address) ? getIpv6Network(address) : UNKNOWN_ADDRESS;
}
