import { renderSVG } from 'uqr';
import { formatTime } from '../domain/times.js';
import { escapeHtml } from './html.js';

/** Six slips fit on A4 and on Letter. */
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
  svg { display: block; shape-rendering: crispEdges; }
  ol { padding-left: 1.2em; }
  li + li { margin-top: .4em; }
  code { display: block; word-break: break-all; font: 7.5pt ui-monospace, monospace; }
  @media print { header { display: none; } }
`;

/**
 * A page to print and cut up: one slip for each volunteer.
 * @param {import('../db/sessions.js').Session & {event: import('../db/events.js').Event}} session
 * @param {string[]} links
 * @param {{isLead?: boolean}} role
 */
export function invitationSheet({ doorLabel, opensAt, closesAt, event }, links, { isLead }) {
  const [door, eventName] = [doorLabel, event.name].map(escapeHtml);
  const [opens, closes] = [opensAt, closesAt].map((time) => formatTime(time, event.timezone));
  const slips = links.map(
    (link, index) => `
<section>
  <h2><bdi>${door}</bdi>${isLead ? ' · Lead' : ''}</h2>
  <p><strong>${eventName}</strong><br>${opens} to ${closes}</p>
  <div>
    <figure role="img" aria-label="QR code">${renderSVG(link, { ecc: 'M', border: 4 })}</figure>
    <ol>
      <li>Scan this with your phone’s camera, or from Sign-in in the app.</li>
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
<title>Invitations: ${door}, ${eventName}</title>
<style>${STYLE}</style>
<header>
  <h1>Invitations</h1>
  <p>Print this page and cut it up. Whoever scans a slip first can scan at this door and sees the
    guest list, so hand them out as you would keys.</p>
</header>
<main>${slips.join('')}
</main>
</html>
`;
}
