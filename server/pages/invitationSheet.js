import { renderSVG } from 'uqr';
import { formatTime } from '../domain/times.js';
import { escapeHtml } from './html.js';

/** Six slips fit on A4 and on Letter, or four that also lead to the trust page. */
const STYLE = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 186mm; margin: auto; font: 10pt/1.35 system-ui, sans-serif; color: #000;
    background: #fff; }
  header { padding: 8mm 0; }
  main { display: grid; grid-template-columns: repeat(auto-fill, minmax(80mm, 1fr)); }
  section { min-height: 82mm; padding: 4mm 5mm; border: 1px dashed #888; break-inside: avoid;
    overflow-wrap: anywhere; }
  h2 { font-size: 16pt; line-height: 1.15; }
  div { display: grid; grid-template-columns: 38mm 1fr; gap: 2mm; align-items: center; margin: 1mm 0; }
  .many { font-size: 12pt; }
  .then { grid-template-columns: 1fr 38mm; }
  .then figure { order: 1; }
  svg { display: block; shape-rendering: crispEdges; }
  ol { padding-left: 1.2em; }
  li + li { margin-top: .4em; }
  code { display: block; word-break: break-all; font: 7.5pt ui-monospace, monospace; }
  @media print { header { display: none; } }
`;

/** @typedef {import('../db/sessions.js').Session & {event: import('../db/events.js').Event}} Door */
/** @typedef {{url: string, fingerprint: string | null}} Trust The page that a phone opens first. */

/** @param {string} link */
const qrCode = (link) =>
  `<figure role="img" aria-label="QR code">${renderSVG(link, { ecc: 'M', border: 4 })}</figure>`;

/** @param {string[]} names */
const listed = (names) =>
  [...new Set(names)].map((name) => `<bdi>${escapeHtml(name)}</bdi>`).join(', ');

/** @param {Door[]} doors */
function hoursOf(doors) {
  const opens = Math.min(...doors.map(({ opensAt }) => opensAt));
  const closes = Math.max(...doors.map(({ closesAt }) => closesAt));
  return [opens, closes].map((time) => formatTime(time, doors[0].event.timezone)).join(' to ');
}

/** @param {Trust} trust */
const trustStep = ({ url, fingerprint }) => `
  <div>
    ${qrCode(url)}
    <p>1. <strong>Once for each phone:</strong> on the hall’s Wi-Fi, scan this, tap past the
      warning and follow the page. <code>${escapeHtml(url)}</code></p>
  </div>
  ${fingerprint ? `<p>Its fingerprint must be: <code>${fingerprint}</code></p>` : ''}`;

/**
 * A page to print and cut up: one slip for each volunteer.
 * @param {Door[]} doors
 * @param {string[]} links
 * @param {{isLead?: boolean, trust: Trust | null}} terms
 */
export function invitationSheet(doors, links, { isLead, trust }) {
  const eventNames = doors.map(({ event }) => event.name);
  const slips = links.map(
    (link, index) => `
<section>
  <h2${doors.length > 2 ? ' class="many"' : ''}>${listed(doors.map(({ doorLabel }) => doorLabel))}${isLead ? ' · Lead' : ''}</h2>
  <p><strong>${listed(eventNames)}</strong><br>${hoursOf(doors)}</p>${trust ? trustStep(trust) : ''}
  <div${trust ? ' class="then"' : ''}>
    ${qrCode(link)}
    <ol start="${trust ? 2 : 1}">
      <li>${trust ? 'Then scan' : 'Scan'} this with your phone’s camera. It opens in the browser.</li>
      <li>Type your name.</li>
    </ol>
  </div>
  <p>No. ${index + 1} of ${links.length}. It works for one phone.</p>
  <code>${escapeHtml(link)}</code>
</section>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="content-security-policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Invitations: ${escapeHtml(eventNames[0])}</title>
<style>${STYLE}</style>
<header>
  <h1>Invitations</h1>
  <p>Print this page and cut it up. Whoever scans a slip first can scan at its doors and sees the
    guest list, so hand them out as you would keys.</p>
</header>
<main>${slips.join('')}
</main>
</html>
`;
}
