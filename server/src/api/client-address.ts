import ipaddr from 'ipaddr.js';

/** Providers commonly delegate a /56 to one subscriber, who can use any address in it. */
const IPV6_PREFIX_LENGTH = 56;
/** Some proxies append the client's port in X-Forwarded-For. */
const ADDRESS_WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

/** The subject of per-address rate limits: an IPv4 address, or an IPv6 prefix. */
export function normalizeClientAddress(rawAddress = ''): string {
  const text = rawAddress.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  const prefixBytes = address
    .toByteArray()
    .map((byte, index) => (index < IPV6_PREFIX_LENGTH / 8 ? byte : 0));
  return `${ipaddr.fromByteArray(prefixBytes).toString()}/${IPV6_PREFIX_LENGTH}`;
}
