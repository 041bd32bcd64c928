/** What `import --out` and `--images` write. */
import { mkdir, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { ticketsToHandOut } from '../domain/reports/tickets.js';
import { asCsv, asWorkbook, pictureName, rowsWithCodes } from '../ticketFiles/rowsWithCodes.js';
import { count } from '../wording.js';
import { checkOutput, writeOutput } from './outputFile.js';

/** @import {TicketList} from '../ticketFiles/readTicketFile.js' */
/** @typedef {{out?: string, images?: string}} OutputOptions */

const WORKBOOK = /\.xlsx$/i;

/**
 * @param {string} file The one that is imported.
 * @param {TicketList} list
 * @param {OutputOptions} options
 */
export async function checkImportOutput(file, { table, header, otherEventRows }, { out, images }) {
  if (out === undefined) {
    if (images !== undefined)
      throw new Error('--images needs --out, for the file that names them.');
    return;
  }
  await checkOutput(out, /\.(csv|tsv|txt|xlsx)$/i);
  const [read, written] = await Promise.all(
    [file, out].map((path) => stat(path).catch(() => null)),
  );
  const isSame = written && read?.ino === written.ino && read.dev === written.dev;
  if (isSame && (!table.delimiter || table.rows[0] !== header || otherEventRows > 0)) {
    throw new Error(
      `Writing over ${file} would lose all of it but this list. Give --out another name.`,
    );
  }
}

/** @param {string} folder */
export const makePictureFolder = (folder) =>
  mkdir(folder, { recursive: true, mode: 0o700 }).catch((cause) => {
    throw new Error(`Cannot make the folder ${folder}.`, { cause });
  });

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventId
 * @param {TicketList} list As it has been imported.
 * @param {OutputOptions & {out: string}} options
 * @returns {Promise<string>} What was written, in words.
 */
export async function writeImportOutput(db, eventId, list, { out, images }) {
  const pictures =
    images === undefined ? undefined : await writePictures(db, eventId, list, images);
  const rows = rowsWithCodes(list, pictures);
  await writeOutput(
    out,
    WORKBOOK.test(out) ? await asWorkbook(rows) : asCsv(rows, list.table.delimiter),
  );
  const drawn = pictures
    ? `, and ${count(pictures.size, 'picture')} of valid tickets to ${images}`
    : '';
  return `Wrote ${count(rows.length - 1, 'row')} to ${out}${drawn}.`;
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventId
 * @param {TicketList} list
 * @param {string} folder
 */
async function writePictures(db, eventId, { tickets }, folder) {
  const { qrPicture } = await import('../pages/qr.js');
  const valid = new Set((await ticketsToHandOut(db, eventId)).map(({ code }) => code));
  /** @type {Map<string, string>} A mail merge needs whole paths. */
  const paths = new Map();
  for (const { code } of tickets.filter((ticket) => valid.has(ticket.code))) {
    const path = resolve(join(folder, pictureName(code)));
    await writeFile(path, qrPicture(code), { mode: 0o600 });
    paths.set(code, path);
  }
  return paths;
}
