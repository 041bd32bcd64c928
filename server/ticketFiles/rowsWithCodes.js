/** Writes the organizer's own rows back with their codes, for a mail merge and for the next import. */
import { createHash } from 'node:crypto';
import { unwrapFormula } from './codes.js';
import { BYTE_ORDER_MARK, csvLines, FORMULA } from './csvExport.js';
import { columnsOf, hashOf, textAt } from './headers.js';
import { wordKey } from './vocabulary.js';

/** @import {TicketList} from './readTicketFile.js' */

const PICTURE_HEADER = 'QR image';
/** A spreadsheet can do no more than add these up, and a phone number must reach a letter whole. */
const SIGNED_NUMBER = /^[+-][\d\s().,/-]*$/;
/** No file system minds these characters, or takes two such names for one. */
const PLAIN_CODE = /^[A-Z\d][A-Z\d-]{5,63}$/;

/** @param {string} code */
export const pictureName = (code) =>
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
  const named = list.mapping.code[0] ? {} : { code: [headers[code]] };
  return {
    ...known,
    headersHash: hashOf(columnsOf({ ...list.header, cells: headers })),
    answers: { ...known.answers, named: { ...known.answers.named, ...named } },
    changes: null,
  };
}

/**
 * @param {TicketList} list Its tickets have their codes.
 * @param {Map<string, string>} [pictures] Their paths, by code.
 * @returns {string[][]} With the header first.
 */
export function rowsWithCodes(list, pictures) {
  const { headers, code, picture } = layoutOf(list, Boolean(pictures));
  const rows = list.rows.map((row) => {
    const cells = headers.map((_, index) => row.cells[index] ?? '');
    const ticket = list.ticketByRow.get(row.number);
    if (ticket && !textAt(row, { index: code, header: '' })) cells[code] = ticket.code;
    if (pictures) cells[picture] = pictures.get(ticket?.code ?? '') ?? '';
    return cells;
  });
  return [headers, ...rows];
}

/**
 * @param {string[][]} rows
 * @param {string} [delimiter] The organizer's own, which their spreadsheet will expect.
 */
export function asCsv(rows, delimiter = ',') {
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
export async function asWorkbook(rows) {
  const { default: XLSX } = await import('@e965/xlsx');
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet(rows, { dense: true }), 'Tickets');
  return XLSX.write(book, { type: 'buffer', bookType: 'xlsx', compression: true });
}
