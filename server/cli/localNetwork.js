import { X509Certificate } from 'node:crypto';
import { renderANSI, renderUnicodeCompact } from 'uqr';
import { isLoopback } from '../../rules/loopback.js';
import { localCertificate } from '../tls/localCertificate.js';
import { isPrivate, privateAddresses } from '../tls/privateAddresses.js';
import { TRUST_PATH, trustPages } from '../tls/trustPage.js';

const ADDRESS_CHANGED =
  'The address has changed. A phone keeps its sign-in and its queue with the address that it ' +
  'opened, so if any phone has unsent scans, give this machine its old address back.';

/**
 * What `serve --local` serves with: this machine's private addresses, which may change, and a
 * certificate of its own for them.
 * @param {string} dir The data folder.
 * @param {string} [host] One address, in place of all.
 */
export async function localNetwork(dir, host) {
  if (host !== undefined && !isPrivate(host)) {
    throw new Error(`With --local, --host takes a private address such as 192.168.1.20.`);
  }
  const addressesNow = () => (host ? [host] : privateAddresses());
  let addresses = addressesNow();
  let port = '';
  const certificates = await localCertificate(dir, addresses, Date.now());
  const directions = () => directionsTo(addresses, port, certificates);

  return {
    host: host ?? '0.0.0.0',
    accepts: isPrivate,
    pages: trustPages(certificates),
    /** @param {string} url */
    greeting(url) {
      port = new URL(url).port;
      return directions();
    },
    async certificate() {
      const before = addresses;
      addresses = addressesNow();
      const { server } = await localCertificate(dir, addresses, Date.now());
      if (String(before) !== String(addresses)) {
        const isLost = !addresses.includes(before[0]);
        console.log(`\n${directions()}${isLost ? `\n\n${ADDRESS_CHANGED}` : ''}`);
      }
      return server;
    },
  };
}

/**
 * @param {string[]} addresses
 * @param {string} port
 * @param {import('../tls/localCertificate.js').Kept} certificates
 */
function directionsTo([first = '127.0.0.1', ...rest], port, { root, unsafeRoot }) {
  /** @param {string} address */
  const urlOf = (address) => `https://${address}${port && `:${port}`}`;
  const url = urlOf(first);
  const others = rest.filter((address) => !isLoopback(address)).map(urlOf);
  // Colours keep the code dark on light, whatever the terminal's theme.
  const render = process.stdout.isTTY ? renderANSI : renderUnicodeCompact;
  return [
    render(url, { border: 2 }),
    '',
    `The scanner:       ${url}`,
    ...others.map((other) => `  or               ${other}`),
    `Each phone, once:  ${url}${TRUST_PATH}`,
    `Fingerprint:       ${new X509Certificate(root).fingerprint256}`,
    ...(unsafeRoot ? [`Remove from phones: the older "${unsafeRoot}", as that page explains`] : []),
    ...(isLoopback(first) ? ['', "No phone can reach this address. Join the hall's network."] : []),
  ].join('\n');
}
