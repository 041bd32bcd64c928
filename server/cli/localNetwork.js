import { isDeepStrictEqual } from 'node:util';
import { renderANSI, renderUnicodeCompact } from 'uqr';
import { isLoopback } from '../../rules/loopback.js';
import { isPrivate, TRUST_PATH } from '../../rules/privateAddress.js';
import { fingerprintOf, localCertificate } from '../tls/localCertificate.js';
import { privateAddresses } from '../tls/privateAddresses.js';
import { trustPages } from '../tls/trustPage.js';

/** @import {Address} from '../tls/privateAddresses.js' */

const ADDRESS_CHANGED =
  'The address has changed. A phone keeps its sign-in and its queue with the address that it ' +
  'opened, so if any phone has unsent scans, give this machine its old address back.';
const AUTHORITY_CHANGED = 'The certificate is new, so each phone must trust the laptop again.';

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
  function addressesNow() {
    const all = privateAddresses();
    return host
      ? [all.find(({ address }) => address === host) ?? { address: host, adapter: '' }]
      : all;
  }
  let addresses = addressesNow();
  let port = '';
  const certify = () =>
    localCertificate(
      dir,
      addresses.map(({ address }) => address),
      Date.now(),
    );
  let certificates = await certify();
  const directions = () => directionsTo(addresses, port, certificates);

  return {
    host: host ?? '0.0.0.0',
    accepts: isPrivate,
    pages: trustPages(() => certificates),
    /** @param {string} url */
    greeting(url) {
      port = new URL(url).port;
      return directions();
    },
    async certificate() {
      const [before, { root }] = [addresses, certificates];
      addresses = addressesNow();
      certificates = await certify();
      const isLost =
        before.length > 0 && !addresses.some(({ address }) => address === before[0].address);
      const isNew = root !== certificates.root;
      if (isNew || !isDeepStrictEqual(before, addresses)) {
        const news = [directions(), isLost && ADDRESS_CHANGED, isNew && AUTHORITY_CHANGED];
        console.log(`\n${news.filter(Boolean).join('\n\n')}`);
      }
      return certificates.server;
    },
  };
}

/**
 * @param {Address[]} addresses
 * @param {string} port
 * @param {import('../tls/localCertificate.js').Kept} certificates
 */
function directionsTo(
  [first = { address: '127.0.0.1', adapter: '' }, ...rest],
  port,
  { root, unsafeRoot },
) {
  /** @param {Address} one */
  const urlOf = ({ address }) => `https://${address}${port && `:${port}`}`;
  /** @param {Address} one */
  const named = (one) => `${urlOf(one)}${one.adapter && `  (${one.adapter})`}`;
  const others = rest.filter(({ address }) => !isLoopback(address));
  // Colours keep the code dark on light, whatever the terminal's theme.
  const render = process.stdout.isTTY ? renderANSI : renderUnicodeCompact;
  return [
    render(urlOf(first), { border: 2 }),
    '',
    `The scanner:       ${named(first)}`,
    ...others.map((other) => `  or               ${named(other)}`),
    `Each phone, once:  ${urlOf(first)}${TRUST_PATH}`,
    `Fingerprint:       ${fingerprintOf(root)}`,
    ...(unsafeRoot ? [`Remove from phones: the older "${unsafeRoot}", as that page explains`] : []),
    ...(isLoopback(first.address)
      ? ['', "No phone can reach this address. Join the hall's network."]
      : []),
  ].join('\n');
}
