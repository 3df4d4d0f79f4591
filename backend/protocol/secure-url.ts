const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** True for an HTTPS URL, and for plain HTTP on loopback. */
export function isSecureUrl(url: string): boolean {
  try {
    const { protocol, hostname } = new URL(url);
    return (
      protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAME_PATTERN.test(hostname))
    );
  } catch {
    return false;
  }
}
