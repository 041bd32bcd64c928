import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import {
  asColumn,
  asOnly,
  asRow,
  asSetting,
  MAKE_CODES,
} from '../../server/ticketFiles/answers.js';
import { Problems } from '../../server/ticketFiles/problems.js';
import { readTable } from '../../server/ticketFiles/readTable.js';
import { readTicketList } from '../../server/ticketFiles/readTicketFile.js';
import { makeTempDir, removeDir } from '../support/server.js';

export const EVENT = {
  id: '0b9c3f6e-52a1-4d7b-9a40-6c1e8f2d7a35',
  timezone: 'Europe/Berlin',
  startsAt: Date.parse('2026-06-12T19:30+02:00'),
  endsAt: Date.parse('2026-06-12T23:30+02:00'),
};
const NOW = Date.parse('2026-01-01T00:00:00Z');

const dir = makeTempDir();
let filesMade = 0;
after(() => removeDir(dir));

export const fixture = (name) => readFileSync(`test/fixtures/${name}.csv`, 'utf8');

/** Saves text or bytes, and gives the path. */
export function save(content) {
  const path = join(dir, `list-${filesMade++}`);
  writeFileSync(path, content);
  return path;
}

/** `values` is an object such as `{'Paid:No': 'valid'}`. */
export async function readList(content, options = {}) {
  const { named = {}, ignored = [], values = {}, makeCodes, dateOrder, only, places } = options;
  const { event = EVENT, checkpoints = [''], rowAnswers = {}, sheet, encoding } = options;
  const given = [
    ...Object.entries({ ...named, nothing: ignored }).flatMap(([use, headers]) =>
      headers.map((header) => asColumn(use, header)),
    ),
    ...Object.entries(values).map(([word, is]) => ({ about: 'value', word, is })),
    ...(only ?? []).map(({ header, word }) => asOnly(header, word)),
    ...Object.entries(places ?? {}).map(([of, is]) => ({ about: 'checkpoint', of, is })),
    ...Object.entries(rowAnswers).map(([row, is]) => asRow(row, is)),
    ...(makeCodes ? [MAKE_CODES] : []),
    ...Object.entries({ dateOrder, sheet, encoding }).flatMap(([about, is]) =>
      is ? asSetting(about, is) : [],
    ),
  ];
  const [memory, problems] = [{ lists: new Map(), hash: (text) => text }, new Problems()];
  const setting = { event, now: NOW, memory, given, checkpoints, problems };
  const table = await readTable(Buffer.from(content), setting);
  const list = problems.isEmpty && readTicketList(table, setting);
  if (!problems.isEmpty) throw new Error(problems.advice.join('\n\n'));
  return list;
}

/** The tickets of a file, in its order, with null for what it does not say. */
export async function read(content, options) {
  const { tickets } = await readList(content, options);
  const fields = ['code', 'holderName', 'ticketType', 'status', 'checkedInAt'];
  return tickets.map((ticket) =>
    Object.fromEntries(fields.map((field) => [field, ticket[field] ?? null])),
  );
}

export const readField = async (field, content, options) =>
  (await readList(content, options)).tickets.map((ticket) => ticket[field] ?? null);

export const assertRefused = (content, message, options) =>
  assert.rejects(readList(content, options), { message });

/** A list with one ticket for each cell of a column. */
export const listWith = (header, cells) =>
  [`Code,${header}`, ...cells.map((cell, index) => `TICKET-${index},"${cell}"`)].join('\n');
