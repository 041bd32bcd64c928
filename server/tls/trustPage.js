import { X509Certificate } from 'node:crypto';
import { TRUST_PATH } from '../../rules/privateAddress.js';
import { wordsIn } from '../pages/languages.js';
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
  [TRUST_PATH]: (languages) => trustPage(current(), wordsIn(languages)),
  [DOWNLOAD_PATH]: () => ({
    type: 'application/x-x509-ca-cert',
    body: new X509Certificate(current().root).raw,
  }),
});

/**
 * @param {Kept} certificates
 * @param {import('../pages/languages.js').Words} words
 */
function trustPage({ root, unsafeRoot }, { locale, t, plain }) {
  const name = nameOf(root);
  const removal = `<p>${t('trust.ifPhoneTrusted', { name: unsafeRoot ?? '' })}</p>`;
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${plain('trust.trustThisServer')}</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <h1>${t('trust.letPhoneTrust')}</h1>
  <p>${t('trust.doOnceBefore')}</p>

  <h2>${t('trust.firstCompareFingerprint')}</h2>
  <p>${t('trust.mustOneOn')}</p>
  <p><code>${fingerprintOf(root)}</code></p>
  <a class="main" href="${DOWNLOAD_PATH}">${t('trust.matchesDownloadCertificate')}</a>

  <h2>iPhone</h2>
  <ol>
    <li>${t('trust.inSafariDownload')}</li>
    <li>${t('trust.openSettingsTap')}</li>
    <li>${t('trust.inSettingsOpen', { name })}</li>
  </ol>

  <h2>Android</h2>
  <ol>
    <li>${t('trust.downloadCertificateIf')}</li>
    <li>${t('trust.searchSettingsFor')}</li>
    <li>${t('trust.chooseCheckinCrt')}</li>
    <li>${t('trust.underTrustedCredentials')}</li>
  </ol>
  <p>${t('trust.withInvitationScan')}</p>
  <a href="/">${t('trust.openTheScanner')}</a>

  <h2>${t('trust.ifOnlyTap')}</h2>
  <p>${t('trust.scannerWorksOffline')}</p>

  <h2>${t('trust.removingIt')}</h2>
  <p>${t('trust.afterEventRemove', { name })}</p>
  ${unsafeRoot ? removal : ''}
</main>
</html>`;
}
