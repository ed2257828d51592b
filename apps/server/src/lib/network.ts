import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber holds a whole /64, so all of it counts as one address. */
export function networkOf(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) {
    return address;
  }

  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
