import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the /64 prefix for IPv6, where a subscriber has the whole prefix. */
export function getClientAddress({ ip }: Pick<Request, 'ip'>): string {
  if (ip === undefined || !ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv6) {
    return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
  }
  return address.toString();
}
