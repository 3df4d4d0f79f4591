import ipaddr from 'ipaddr.js';

/**
 * Returns the IPv4 address or the IPv6 /64 network of the client. Each proxy appends its peer to
 * `X-Forwarded-For`, so only the last `trustedProxyCount` entries are beyond the client's control.
 */
export function getClientNetwork(
  peerAddress: string,
  forwardedFor: string | undefined,
  trustedProxyCount: number,
): string {
  const hops = [...(forwardedFor?.split(',') ?? []), peerAddress];
  const clientHop = hops.at(-1 - trustedProxyCount)?.trim() ?? '';
  const text = [clientHop, peerAddress].find((candidate) => ipaddr.isValid(candidate));
  if (!text) return 'unknown';

  const address = ipaddr.process(text);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
