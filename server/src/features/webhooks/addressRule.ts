import { BlockList, isIP, type IPVersion } from 'node:net';
import { HttpError } from '../../platform/http/errors';

function createSubnetList(family: IPVersion, subnets: string[]): BlockList {
  const list = new BlockList();
  for (const subnet of subnets) {
    const [address = '', prefixLength] = subnet.split('/');
    list.addSubnet(address, Number(prefixLength), family);
  }
  return list;
}

// IANA's special-purpose ranges, with multicast and the reserved rest.
const SPECIAL_IPV4 = createSubnetList('ipv4', [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.0.2.0/24',
  '192.88.99.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '198.51.100.0/24',
  '203.0.113.0/24',
  '224.0.0.0/3',
]);
const GLOBAL_IPV6 = createSubnetList('ipv6', ['2000::/3']);
// Teredo and 6to4 embed an IPv4 address, which may be private.
const SPECIAL_IPV6 = createSubnetList('ipv6', [
  '2001::/23',
  '2001:db8::/32',
  '2002::/16',
]);

function isPublicAddress(address: string): boolean {
  return isIP(address) === 4
    ? !SPECIAL_IPV4.check(address, 'ipv4')
    : GLOBAL_IPV6.check(address, 'ipv6') &&
        !SPECIAL_IPV6.check(address, 'ipv6');
}

/** Without the brackets of an IPv6 address. */
function getHostname(url: string): string {
  return new URL(url).hostname.replace(/^\[|\]$/g, '');
}

/** Throws unless a webhook for `url` may connect to `address`, to which its host resolved. */
export function assertAddressAllowed(
  url: string,
  address: string,
  allowedHosts: string[],
): void {
  const isNamed = [getHostname(url), new URL(url).host].some(host =>
    allowedHosts.includes(host),
  );
  if (!isNamed && !isPublicAddress(address)) {
    throw new HttpError(
      400,
      'private_address',
      'This address is on a private network. Whoever runs your server can allow it with WEBHOOK_ALLOW.',
    );
  }
}

/** Refuses what needs no DNS lookup to tell. Each delivery checks the resolved addresses. */
export function assertUrlAllowed(url: string, allowedHosts: string[]): void {
  const hostname = getHostname(url);
  const address = /(^|\.)localhost\.?$/.test(hostname) ? '127.0.0.1' : hostname;
  if (isIP(address)) {
    assertAddressAllowed(url, address, allowedHosts);
  }
}
