/** What routers and hotspots hand out, what a cable with no router gets, and loopback. Best first. */
export const PRIVATE_RANGES = [
  '192.168.0.0/16',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '169.254.0.0/16',
  '127.0.0.0/8',
];

const IPV4 = /^\d{1,3}(\.\d{1,3}){3}$/;

/** @type {(address: string, bits: number) => number} */
const networkOf = (address, bits) =>
  address.split('.').reduce((sum, part) => sum * 256 + Number(part), 0) >>> (32 - bits);

/**
 * @param {string} address
 * @returns {number} Its place in `PRIVATE_RANGES`, or -1.
 */
export function privateRangeOf(address) {
  if (!IPV4.test(address) || address.split('.').some((part) => Number(part) > 255)) return -1;
  return PRIVATE_RANGES.findIndex((range) => {
    const [network, bits] = range.split('/');
    return networkOf(address, Number(bits)) === networkOf(network, Number(bits));
  });
}

/** @param {string} address */
export const isPrivate = (address) => privateRangeOf(address) >= 0;

export const TRUST_PATH = '/trust';

/**
 * No public authority vouches for a private address, so phones must be told to trust such a server.
 * @param {string} origin
 * @returns {string | null} The address of the page that says how.
 */
export const trustPageOf = (origin) =>
  isPrivate(/^https:\/\/([^:]+)/.exec(origin)?.[1] ?? '') ? origin + TRUST_PATH : null;
