import { join } from 'node:path';
import { after } from 'node:test';
import { runCheckin } from '../support/command.js';
import {
  makeTempDir,
  openTestDatabase,
  readTickets,
  removeDir,
  seedEvent,
} from '../support/server.js';
import { save } from './files.js';

export const dataDir = makeTempDir();
export const db = await openTestDatabase(dataDir);
after(() => db.close().then(() => removeDir(dataDir)));

let filesNamed = 0;
/** A path at which there is nothing yet. */
export const newPath = (name) => join(dataDir, `${filesNamed++}-${name}`);

export async function checkin(...args) {
  const { status, stdout, stderr } = await runCheckin([...args, '--data', dataDir]);
  if (status !== 0) throw new Error(stderr);
  return stdout;
}

/** An event, with the commands that work on its tickets. A list may be text or its lines. */
export async function newEvent(options) {
  const seeded = await seedEvent(db, options);
  const { eventId } = seeded;
  const tickets = () => readTickets(db, eventId);
  return {
    ...seeded,
    tickets,
    import: (list, ...args) =>
      checkin('import', eventId, save(Array.isArray(list) ? list.join('\n') : list), ...args),
    ticket: (verb, ...args) => checkin('ticket', verb, eventId, ...args),
    all: async (field) => (await tickets()).map((ticket) => ticket[field]),
    by: async (key, field) =>
      Object.fromEntries((await tickets()).map((ticket) => [ticket[key], ticket[field]])),
  };
}
