/** Writes the organizer's own rows back with their codes, for a mail merge and for the next import. */
import { createHash } from 'node:crypto';
import { dayOfTicket, daysOf } from '../domain/tickets/days.js';
import { asColumn } from './answers.js';
import { unwrapFormula } from './codes.js';
import { BYTE_ORDER_MARK, csvLines, FORMULA } from './csvExport.js';
import { columnsOf, hashOf } from './headers.js';
import { wordKey } from './vocabulary.js';

/** @import {Ticket} from '../db/tickets.js' */
/** @import {TicketList} from './readTicketFile.js' */

const PICTURE_HEADER = 'QR image';
/** A spreadsheet can do no more than add these up, and a phone number must reach a letter whole. */
const SIGNED_NUMBER = /^[+-][\d\s().,/-]*$/;
/** No file system minds these characters, or takes two such names for one. */
const PLAIN_CODE = /^[A-Z\d][A-Z\d-]{5,63}$/;

/** @param {string} code */
const pictureName = (code) =>
  `${PLAIN_CODE.test(code) ? code : `_${createHash('sha256').update(code).digest('hex').slice(0, 20)}`}.png`;

/**
 * Where the codes and the pictures' names go: in their own columns if the file has them, else after
 * its last.
 * @param {TicketList} list
 * @param {boolean} hasPictures
 */
function layoutOf({ header, rows, mapping }, hasPictures) {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), header.cells.length);
  const headers = Array.from({ length: width }, (_, index) => header.cells[index] ?? '');
  const find = (/** @type {string} */ name) =>
    headers.findIndex((text) => wordKey(text) === wordKey(name));
  let codeHeader = 'Code';
  for (let number = 2; find(codeHeader) >= 0; number++) codeHeader = `Code ${number}`;
  const code = mapping.code[0]?.index ?? headers.push(codeHeader) - 1;
  if (hasPictures && find(PICTURE_HEADER) < 0) headers.push(PICTURE_HEADER);
  return { headers, code, picture: hasPictures ? find(PICTURE_HEADER) : -1 };
}

/**
 * The written file is the same list, and needs no answers of its own.
 * @param {TicketList} list
 * @param {boolean} hasPictures
 * @returns {TicketList['known']}
 */
export function knownAsWritten(list, hasPictures) {
  const { headers, code } = layoutOf(list, hasPictures);
  const { known } = list;
  const named = list.mapping.code[0] ? [] : [asColumn('code', headers[code])];
  return {
    ...known,
    headersHash: hashOf(columnsOf({ ...list.header, cells: headers })),
    answers: [...known.answers, ...named],
    changes: null,
  };
}

/**
 * Where the organizer has changed a ticket by hand, its row must say the same.
 * @param {string[]} cells
 * @param {import('../domain/tickets/ticketNews.js').SourceTicket} said
 * @param {Ticket} ticket
 * @param {import('./columns.js').Mapping} mapping
 * @param {import('../domain/tickets/days.js').Day[]} days
 */
function correct(cells, said, ticket, mapping, days) {
  /** @type {(columns: import('./headers.js').Column[], first: string | number, others?: string) => void} */
  const put = (columns, first, others = '') =>
    columns.forEach(({ index }, place) => (cells[index] = place === 0 ? String(first) : others));
  const { holderName, ticketType, partySize, status, validFrom, validUntil } = ticket;
  if (holderName && holderName !== said.holderName) put(mapping.holderName[0] ?? [], holderName);
  if (ticketType !== (said.ticketType ?? '')) put(mapping.ticketType[0] ?? [], ticketType);
  if (status !== (said.status ?? 'valid') && status !== 'replaced')
    put(mapping.status, status, status);
  if (partySize !== (said.partySize ?? 1)) {
    put(
      [...mapping.partySize, ...mapping.companions],
      partySize - (mapping.partySize[0] ? 0 : 1),
      '0',
    );
  }
  const day =
    validFrom === null && validUntil === null ? 'Every day' : dayOfTicket(ticket, days)?.label;
  if (day && validFrom !== said.validFrom) put(mapping.date, day);
}

/**
 * @param {TicketList} list As it has been imported.
 * @param {{tickets: Ticket[], reissued: Set<string>, event: Parameters<typeof daysOf>[0]}} stored
 * @param {{format: 'csv' | 'xlsx' | 'zip', pathOf?: (name: string) => string}} output With
 *   `pathOf`, each valid ticket has a picture, which an archive also holds.
 */
export async function listWithCodes(list, { tickets, reissued, event }, { format, pathOf }) {
  const { headers, code, picture } = layoutOf(list, Boolean(pathOf));
  const [byCode, days] = [new Map(tickets.map((ticket) => [ticket.code, ticket])), daysOf(event)];
  /** @type {Map<string, string>} The codes, by their pictures' paths. */
  const pictures = new Map();
  const rows = list.rows.map((row) => {
    const cells = headers.map((_, index) => row.cells[index] ?? '');
    const said = list.ticketByRow.get(row.number);
    const ticket = said && byCode.get(said.code);
    if (pathOf) cells[picture] = '';
    if (!ticket) return cells;
    if (reissued.has(ticket.code) || !cells[code].trim()) cells[code] = ticket.code;
    correct(cells, said, ticket, list.mapping, days);
    if (pathOf && ticket.status === 'valid' && !ticket.erased) {
      pictures.set((cells[picture] = pathOf(pictureName(ticket.code))), ticket.code);
    }
    return cells;
  });
  const all = [headers, ...rows];
  const bytes =
    format === 'xlsx' ? await asWorkbook(all) : Buffer.from(asCsv(all, list.table.delimiter));
  return {
    bytes: format === 'zip' ? await asArchive(bytes, pictures) : bytes,
    rows: rows.length,
    pictures,
  };
}

/**
 * @param {Uint8Array} csv
 * @param {Map<string, string>} pictures
 */
async function asArchive(csv, pictures) {
  const [{ zipSync }, { qrPicture }] = await Promise.all([
    import('fflate'),
    import('../pages/qr.js'),
  ]);
  const files = [...pictures].map(([path, code]) => [path, qrPicture(code)]);
  return zipSync({ 'guests.csv': csv, ...Object.fromEntries(files) }, { level: 0 });
}

/**
 * @param {string[][]} rows
 * @param {string} [delimiter] The organizer's own, which their spreadsheet will expect.
 */
function asCsv(rows, delimiter = ',') {
  const guarded = (/** @type {string} */ text) =>
    FORMULA.test(text) && !SIGNED_NUMBER.test(text) && unwrapFormula(text) === undefined
      ? `'${text}`
      : text;
  return (
    BYTE_ORDER_MARK +
    csvLines(
      rows.map((cells) => cells.map(guarded)),
      delimiter[0],
    )
  );
}

/**
 * @param {string[][]} rows
 * @returns {Promise<Buffer>} Every cell is text.
 */
async function asWorkbook(rows) {
  const { default: XLSX } = await import('@e965/xlsx');
  // In a workbook, _x0041_ spells a character, and the library does not escape that.
  const escaped = rows.map((cells) =>
    cells.map((text) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')),
  );
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet(escaped, { dense: true }), 'Tickets');
  // Without shared strings, the library reads its own "&amp;" back as "&".
  return XLSX.write(book, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true });
}
