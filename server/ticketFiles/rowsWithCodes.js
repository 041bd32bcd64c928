/** Writes the organizer's own rows back with their codes, for a mail merge and for the next import. */
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { dayOfTicket, daysOf } from '../domain/tickets/days.js';
import { asColumn } from './answers.js';
import { unwrapFormula } from './codes.js';
import { BYTE_ORDER_MARK, csvLines, FORMULA } from './csvExport.js';
import { hashOf } from './headers.js';
import { wordKey } from './vocabulary.js';

/** @import {Ticket} from '../db/tickets.js' */
/** @import {TicketList} from './readTicketFile.js' */
/** @typedef {{output?: 'csv' | 'xlsx' | 'zip', pictureFolder?: string}} Form An archive holds its own pictures. */

const PICTURE_HEADER = 'QR image';
/** A spreadsheet can do no more than add these up, and a phone number must reach a letter whole. */
const SIGNED_NUMBER = /^[+-][\d\s().,/-]*$/;
/** No file system minds these characters, or takes two such names for one. */
const PLAIN_CODE = /^[A-Z\d][A-Z\d-]{5,63}$/;

/** @type {(code: string, form: Form) => string} */
function picturePath(code, { pictureFolder }) {
  const hash = () => createHash('sha256').update(code).digest('hex').slice(0, 20);
  const name = `${PLAIN_CODE.test(code) ? code : `_${hash()}`}.png`;
  return pictureFolder ? join(pictureFolder, name) : `codes/${name}`;
}

/** @param {string} text */
const guarded = (text) =>
  FORMULA.test(text) && !SIGNED_NUMBER.test(text) && unwrapFormula(text) === undefined
    ? `'${text}`
    : text;

/**
 * Where the codes and the pictures' names go: in their own columns if the file has them, else after
 * its last. The written file is `known` as the same list, so it needs no answers of its own.
 * @param {TicketList} list
 * @param {Form} form
 */
export function layoutOf({ header, rows, mapping, known }, { output, pictureFolder }) {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), header.cells.length);
  const cells = Array.from({ length: width }, (_, index) => header.cells[index] ?? '');
  const find = (/** @type {string} */ name) => cells.findIndex((h) => wordKey(h) === wordKey(name));
  let codeHeader = 'Code';
  for (let number = 2; find(codeHeader) >= 0; number++) codeHeader = `Code ${number}`;
  const code = mapping.code[0]?.index ?? cells.push(codeHeader) - 1;
  const hasPictures = Boolean(pictureFolder) || output === 'zip';
  if (hasPictures && find(PICTURE_HEADER) < 0) cells.push(PICTURE_HEADER);
  const answers = [...known.answers, ...(mapping.code[0] ? [] : [asColumn('code', codeHeader)])];
  return {
    ...{ headers: cells, code, picture: hasPictures ? find(PICTURE_HEADER) : undefined },
    known: { ...known, headersHash: hashOf({ cells }), answers, changes: null },
  };
}

/**
 * Where the organizer has changed a ticket by hand, its row must say the same.
 * @param {string[]} cells
 * @param {TicketList['tickets'][0]} listed
 * @param {Ticket & {day?: string}} ticket
 * @param {TicketList['mapping']} mapping
 */
function correct(cells, listed, ticket, mapping) {
  /** @type {(columns: {index: number}[], first: string | number, others?: string) => void} */
  const put = (columns, first, others = '') =>
    columns.forEach(({ index }, place) => (cells[index] = place === 0 ? String(first) : others));
  const { holderName, ticketType, partySize, status, validFrom, validUntil } = ticket;
  if (holderName && holderName !== listed.holderName) put(mapping.holderName[0] ?? [], holderName);
  if (ticketType !== (listed.ticketType ?? '')) put(mapping.ticketType[0] ?? [], ticketType);
  if (![listed.status ?? 'valid', 'replaced'].includes(status)) put(mapping.status, status, status);
  const people = mapping.partySize[0] ? partySize : partySize - 1;
  if (partySize !== (listed.partySize ?? 1))
    put([...mapping.partySize, ...mapping.companions], people, '0');
  const day = validFrom === null && validUntil === null ? 'Every day' : ticket.day;
  if (day && validFrom !== listed.validFrom) put(mapping.date, day);
}

/**
 * @param {TicketList} list As it has been imported.
 * @param {{tickets: Ticket[], reissued: Set<string>}} stored
 * @param {Form} form
 * @returns {Promise<{bytes: Uint8Array, rows: number, pictures: Map<string, string>}>} `pictures` has codes by path.
 */
export async function listWithCodes(list, { tickets, reissued }, form) {
  const { headers, code, picture } = layoutOf(list, form);
  const [byCode, days] = [new Map(tickets.map((one) => [one.code, one])), daysOf(list.event)];
  const pictures = new Map();
  const rows = list.rows.map((row) => {
    const cells = headers.map((_, index) => (index === picture ? '' : (row.cells[index] ?? '')));
    const listed = list.ticketByRow.get(row.number);
    const ticket = listed && byCode.get(listed.code);
    if (!ticket) return cells;
    if (reissued.has(ticket.code) || !cells[code].trim()) cells[code] = ticket.code;
    correct(cells, listed, { ...ticket, day: dayOfTicket(ticket, days)?.label }, list.mapping);
    if (picture !== undefined && ticket.status === 'valid' && !ticket.erased)
      pictures.set((cells[picture] = picturePath(ticket.code, form)), ticket.code);
    return cells;
  });
  const written = { rows: rows.length, pictures };
  if (form.output === 'xlsx') return { ...written, bytes: await asWorkbook([headers, ...rows]) };

  // The organizer's spreadsheet will expect the delimiter that it wrote.
  const safeRows = [headers, ...rows].map((cells) => cells.map(guarded));
  const csv = Buffer.from(BYTE_ORDER_MARK + csvLines(safeRows, list.table.delimiter?.[0]));
  if (form.output === 'csv') return { ...written, bytes: csv };
  const [{ zipSync }, { qrPicture }] = [await import('fflate'), await import('../pages/qr.js')];
  const files = Object.fromEntries([...pictures].map(([path, text]) => [path, qrPicture(text)]));
  return { ...written, bytes: zipSync({ 'guests.csv': csv, ...files }, { level: 0 }) };
}

/** @type {(rows: string[][]) => Promise<Buffer>} Every cell is text. */
async function asWorkbook(rows) {
  const { default: XLSX } = await import('@e965/xlsx');
  // In a workbook, _x0041_ spells a character, and the library does not escape that.
  const escape = (/** @type {string} */ text) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  const escaped = rows.map((cells) => cells.map(escape));
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet(escaped, { dense: true }), 'Tickets');
  // Without shared strings, the library reads its own "&amp;" back as "&".
  return XLSX.write(book, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true });
}
