import { X509Certificate } from 'node:crypto';
import { TRUST_PATH } from '../../rules/privateAddress.js';
import { nameOf } from './authority.js';
import { fingerprintOf } from './localCertificate.js';

/** @import {Kept} from './localCertificate.js' */

const DOWNLOAD_PATH = `${TRUST_PATH}/checkin.crt`;

const STYLE = `
  * { box-sizing: border-box; }
  :root { color-scheme: light dark; }
  body { max-width: 36rem; margin: auto; padding: 1.5rem 1rem 3rem; font: 1.05rem/1.45 system-ui, sans-serif; }
  h1 { margin: 0; font-size: 1.7rem; line-height: 1.15; }
  h2 { margin: 2rem 0 .5rem; font-size: 1.2rem; }
  ol { padding-left: 1.4rem; }
  li { margin: .4rem 0; }
  main { overflow-wrap: break-word; }
  code { display: block; max-width: 24.5ch; font-size: .95rem; font-weight: 700; overflow-wrap: anywhere; }
  a { display: block; margin: 1.25rem 0; padding: .85rem; border: 2px solid CanvasText; color: inherit;
    font-weight: 700; text-align: center; text-decoration: none; }
  a.main { color: Canvas; background: CanvasText; }
`;

/**
 * The steps by which a phone comes to trust this server, and the file that they install.
 * @param {() => Kept} current The authority can change while the server runs.
 * @returns {import('../http/routes/web.js').Pages}
 */
export const trustPages = (current) => ({
  [TRUST_PATH]: () => trustPage(current()),
  [DOWNLOAD_PATH]: () => ({
    type: 'application/x-x509-ca-cert',
    body: new X509Certificate(current().root).raw,
  }),
});

/** @param {Kept} certificates */
function trustPage({ root, unsafeRoot }) {
  const name = nameOf(root);
  const removal = `<p>If this phone has trusted the laptop before, also remove the older
    <b>${unsafeRoot}</b> in the same way. On Android it could vouch for any website.</p>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Trust this server</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <h1>Let this phone trust the laptop</h1>
  <p>Do this once, before the doors open. The certificate counts only for private network
    addresses, so it cannot vouch for any website.</p>

  <h2>First, compare the fingerprint</h2>
  <p>It must be the one on your slip or on the laptop's screen. If it differs, here or in the
    phone's settings, install nothing and tell your organizer.</p>
  <p><code>${fingerprintOf(root)}</code></p>
  <a class="main" href="${DOWNLOAD_PATH}">It matches: download the certificate</a>

  <h2>iPhone</h2>
  <ol>
    <li>In Safari, download the certificate and tap <b>Allow</b>.</li>
    <li>Open Settings, and tap <b>Profile Downloaded</b>, <b>More Details</b> and the certificate.
      Compare its SHA-256 fingerprint too, then go back and tap <b>Install</b>.</li>
    <li>In Settings, open <b>General › About › Certificate Trust Settings</b>, and turn on
      <b>${name}</b>.</li>
  </ol>

  <h2>Android</h2>
  <ol>
    <li>Download the certificate. If the phone says that it cannot install it, close that message.</li>
    <li>Search Settings for <b>CA certificate</b>, open it and tap <b>Install anyway</b>.</li>
    <li>Choose <b>checkin.crt</b> from Downloads.</li>
    <li>Under <b>Trusted credentials › User</b>, compare its SHA-256 fingerprint too, and remove it if
      that differs. Then close the browser and open it again.</li>
  </ol>
  <p>With an invitation, scan its code now.</p>
  <a href="/">Open the scanner</a>

  <h2>If you only tap past the warning</h2>
  <p>The scanner works, offline too, for as long as its page stays open. But Chrome will not keep a
    copy of it: reload the page while the laptop is down or out of reach, and the scanner is gone
    until the laptop is back. Queued scans wait on the phone. The phone app does not connect at all
    without the certificate.</p>

  <h2>Removing it</h2>
  <p>After the event, remove <b>${name}</b>: on an iPhone in <b>General › VPN &amp; Device
    Management</b>, and on Android under <b>User credentials</b>.</p>
  ${unsafeRoot ? removal : ''}
</main>
</html>`;
}
