import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { readTicketList } from '../../server/ticketFiles/readTicketFile.js';
import { makeTempDir, removeDir } from '../support/server.js';

export const EVENT = { id: '0b9c3f6e-52a1-4d7b-9a40-6c1e8f2d7a35', timezone: 'Europe/Berlin' };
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

export const readList = (content, options) =>
  readTicketList(save(content), { event: EVENT, now: NOW, named: {}, ...options });

/** The tickets of a file, in its order. */
export async function read(content, options) {
  const { tickets } = await readList(content, options);
  return [...tickets.values()].map(({ rowNumber, ...ticket }) => ticket);
}

export const readField = async (field, content, options) =>
  (await read(content, options)).map((ticket) => ticket[field]);

export const assertRefused = (content, message, options) =>
  assert.rejects(readList(content, options), { message });

/** A list with one ticket for each cell of a column. */
export const listWith = (header, cells) =>
  [`Code,${header}`, ...cells.map((cell, index) => `TICKET-${index},"${cell}"`)].join('\n');
