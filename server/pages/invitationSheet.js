import { renderSVG } from 'uqr';
import { escapeHtml } from './html.js';
import { isolated } from './languages.js';
import { SHEET_END, sheetStart } from './sheet.js';

/** Six slips fit on A4 and on Letter, or four that also lead to the trust page. */
const STYLE = `
  body { font-size: 10pt; line-height: 1.35; }
  section { min-height: 82mm; padding: 4mm 5mm; }
  h2 { font-size: 16pt; line-height: 1.15; }
  div { display: grid; grid-template-columns: 38mm 1fr; gap: 2mm; align-items: center; margin: 1mm 0; }
  .many { font-size: 12pt; }
  .then { grid-template-columns: 1fr 38mm; }
  .then figure { order: 1; }
  ol { padding-left: 1.2em; }
  li + li { margin-top: .4em; }
  code { display: block; word-break: break-all; font: 7.5pt ui-monospace, monospace; }
`;

/** @typedef {import('../db/sessions.js').Session & {event: import('../db/events.js').Event}} Door */
/** @typedef {{url: string, fingerprint: string | null}} Trust The page that a phone opens first. */

/** @import {Words} from './languages.js' */

/** @type {(link: string, words: Words) => string} */
const qrCode = (link, { plain }) =>
  `<figure role="img" aria-label="${plain('common.qrCode')}">${renderSVG(link, { ecc: 'M', border: 4 })}</figure>`;

/** @param {string[]} names */
const listed = (names) => [...new Set(names)].map(isolated).join(', ');

/**
 * @param {Door[]} doors
 * @param {Words} words
 */
function hoursOf(doors, { timeOf }) {
  const opens = Math.min(...doors.map(({ opensAt }) => opensAt));
  const closes = Math.max(...doors.map(({ closesAt }) => closesAt));
  return [opens, closes].map((time) => timeOf(time, doors[0].event.timezone)).join(' – ');
}

/** @type {(trust: Trust, words: Words) => string} */
const trustStep = ({ url, fingerprint }, words) => `
  <div>
    ${qrCode(url, words)}
    <p>1. ${words.t('slip.onceForEach')} <code>${escapeHtml(url)}</code></p>
  </div>
  ${fingerprint ? `<p>${words.t('slip.fingerprintMust')} <code>${fingerprint}</code></p>` : ''}`;

/**
 * A page to print and cut up: one slip for each volunteer.
 * @param {Door[] | {name: string}} to Some doors, or an organization for all its events.
 * @param {string[]} links
 * @param {{isLead?: boolean, trust: Trust | null}} terms
 * @param {Words} words
 */
export function invitationSheet(to, links, { isLead, trust }, words) {
  const { locale, t, plain } = words;
  const doors = Array.isArray(to) ? to : [];
  const [subject, where, when] = Array.isArray(to)
    ? [
        to[0].event.name,
        listed(to.map(({ doorLabel }) => doorLabel)),
        `<strong>${listed(to.map(({ event }) => event.name))}</strong><br>${hoursOf(to, words)}`,
      ]
    : [to.name, t('slip.allEvents'), `<strong>${isolated(to.name)}</strong>`];
  const scanIt = trust ? t('slip.thenScanWith') : t('slip.scanWithPhone');
  const [language] = words.locale.split('-');
  // English is the default, so only another language was a choice that the app should follow.
  const opensIn = language === 'en' ? '' : `&lang=${language}`;
  const slips = links.map(
    (link, index) => `
<section>
  <h2${doors.length > 2 ? ' class="many"' : ''}>${where}${isLead ? ` · ${t('common.lead')}` : ''}</h2>
  <p>${when}</p>${trust ? trustStep(trust, words) : ''}
  <div${trust ? ' class="then"' : ''}>
    ${qrCode(link + opensIn, words)}
    <ol start="${trust ? 2 : 1}">
      <li>${scanIt}</li>
      <li>${t('slip.typeYourName')}</li>
    </ol>
  </div>
  <p>${t('slip.noNumberTotal', { number: index + 1, total: links.length })}</p>
  <code>${escapeHtml(link)}</code>
</section>`,
  );
  const title = plain('slip.invitationsEvent', { event: subject });
  const advice = t('slip.printPageCut');
  return sheetStart({ locale, title, advice, style: STYLE }) + slips.join('') + SHEET_END;
}
