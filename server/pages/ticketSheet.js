import { DateTime } from 'luxon';
import { cached } from '../cached.js';
import { dayOfTicket } from '../domain/tickets/days.js';
import { escapeHtml } from './html.js';
import { isolated } from './languages.js';
import { qrPath } from './qr.js';
import { SHEET_END, sheetStart } from './sheet.js';

/** @import {Event} from '../db/events.js' */
/** @import {Ticket} from '../db/tickets.js' */

/** Eight slips fit on A4 and on Letter. Their codes lie far enough apart to be scanned one by one. */
const STYLE = `
  body { font-size: 9.5pt; line-height: 1.3; }
  section { display: flex; flex-direction: column; min-height: 62mm; padding: 4mm 2mm 2mm 5mm; }
  section > div { display: grid; grid-template-columns: 1fr 38mm; gap: 1mm; align-items: center; flex: 1; }
  section > div.dense { grid-template-columns: 1fr 58mm; }
  h2 { font-size: 13pt; line-height: 1.2; margin-bottom: 1mm; }
  code { display: block; text-align: center; word-break: break-all; font: 8pt ui-monospace, monospace; }
  .party { font-size: 12pt; font-weight: bold; }
`;
/** With more modules than this, a code is printed larger, so that each stays near half a millimetre. */
const DENSE = 65;
const LONGEST_TYPED_CODE = 48;

/**
 * A page to print and cut up, in pieces. Notes are for the door, and are not printed.
 * @param {Event} event
 * @param {import('../domain/tickets/days.js').Day[]} days The event's.
 * @param {import('./languages.js').Words} words
 */
export function ticketSheet({ name, venueLabel, startsAt, timezone }, days, words) {
  const { locale, t, plain } = words;
  const timeOf = cached((/** @type {number} */ time) => words.timeOf(time, timezone));
  const dateOf = cached((/** @type {number} */ time) =>
    DateTime.fromMillis(time, { zone: timezone, locale }).toLocaleString(DateTime.DATE_HUGE),
  );
  const admits = cached((/** @type {number} */ count) => t('ticketSheet.admitsCount', { count }));
  const start = timeOf(startsAt);
  const qrLabel = plain('common.qrCode');
  const title = plain('ticketSheet.ticketsEvent', { event: name });

  /** @param {Ticket} ticket */
  function slipOf(ticket) {
    const { code, holderName, ticketType, slipGroup, partySize, validFrom, validUntil } = ticket;
    const day = days.length > 1 ? dayOfTicket(ticket, days) : undefined;
    const date = day ? `<strong>${isolated(dateOf(day.validFrom))}</strong>` : isolated(start);
    const when = venueLabel ? `${date} · ${isolated(venueLabel)}` : date;
    const { path, size } = qrPath(code);
    const details = [
      holderName && `<h2>${isolated(holderName)}</h2>`,
      ...[slipGroup, ticketType].map((text) => text && `<p>${isolated(text)}</p>`),
      `<p class="party">${admits(partySize)}</p>`,
      !day &&
        validFrom !== null &&
        `<p>${t('ticketSheet.validFromTime', { time: timeOf(validFrom) })}</p>`,
      !day &&
        validUntil !== null &&
        `<p>${t('ticketSheet.validUntilTime', { time: timeOf(validUntil) })}</p>`,
    ];
    return `
<section>
  <p><strong>${isolated(name)}</strong><br>${when}</p>
  <div${size > DENSE ? ' class="dense"' : ''}>
    <div>${details.filter(Boolean).join('')}</div>
    <figure>
      <svg role="img" aria-label="${qrLabel}" viewBox="0 0 ${size} ${size}"><path stroke="#000" d="${path}"/></svg>
      ${code.length <= LONGEST_TYPED_CODE ? `<code>${escapeHtml(code)}</code>` : ''}
    </figure>
  </div>
</section>`;
  }
  const advice = t('ticketSheet.printPageCut');
  return { start: sheetStart({ locale, title, advice, style: STYLE }), slipOf, end: SHEET_END };
}
