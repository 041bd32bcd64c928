const LOOPBACK = /^(localhost|127(\.(25[0-5]|2[0-4]\d|1?\d?\d)){3}|::1|\[::1\])$/i;

/**
 * Whether a host is this device itself, the only place where plain HTTP is allowed.
 * @param {string} host A name or an address, without a port.
 */
export function isLoopback(host) {
  return LOOPBACK.test(host);
}

/**
 * Whether a password, a token or an invitation may be sent to an address.
 * @param {{protocol: string, hostname: string}} url
 */
export const isSecure = ({ protocol, hostname }) =>
  protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
