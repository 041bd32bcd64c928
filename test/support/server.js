/**
 * The real server, for tests. It loads under node:test and under Jest, so nothing that it imports
 * may use `import.meta`, and tests run from the repository's root.
 */
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { issueToken } from '../../server/access.js';
import { assign } from '../../server/db/assignments.js';
import { addEvent } from '../../server/db/events.js';
import { openDatabase } from '../../server/db/open.js';
import { addOrg, setOrgActive } from '../../server/db/orgs.js';
import { addSession } from '../../server/db/sessions.js';
import { addTicket } from '../../server/db/tickets.js';
import { addUser } from '../../server/db/users.js';
import { hashPassword } from '../../server/passwords.js';

export const PASSWORD = 'open the doors';

const BIN = resolve('server/checkin.js');
const HOUR = 60 * 60 * 1000;
const CHEAP_SCRYPT = { N: 2, r: 1, p: 1 };

/** @typedef {import('../../server/db/connection.js').Database} Database */

export const makeTempDir = () => mkdtempSync(join(tmpdir(), 'checkin-test-'));
export const removeDir = (dir) => rmSync(dir, { recursive: true, force: true });

/**
 * Adds a user whose password is PASSWORD, assigned to the given sessions.
 * @param {Database} db
 * @param {{orgId: string, name?: string, sessionIds?: string[], isLead?: boolean, now?: number}} staff
 * @returns {Promise<{id: string, email: string, displayName: string}>}
 */
export async function seedStaff(db, staff) {
  const { orgId, name = 'Sam Scanner', sessionIds = [], isLead, now = Date.now() } = staff;
  const email = `staff-${randomUUID().slice(0, 8)}@example.com`;
  const passwordHash = await hashPassword(PASSWORD, CHEAP_SCRYPT);
  const id = await addUser(db, { orgId, email, displayName: name, passwordHash });
  await Promise.all(
    sessionIds.map((sessionId) => assign(db, { userId: id, sessionId, isLead }, now)),
  );
  return { id, email, displayName: name };
}

/**
 * Adds an organization and an event with two doors, open from two hours ago until twelve hours on.
 * `scanner` and `lead` are assigned to both; `inactive` belongs to another, inactive, organizer.
 * @param {Database} db
 * @param {object} [options]
 * @param {import('../../server/db/tickets.js').NewTicket[]} [options.tickets] Each is
 *   `{code, holderName?, ticketType?, status?, checkedInAt?}`, with the time in epoch milliseconds.
 * @param {string} [options.name]
 * @param {string | null} [options.venueLabel]
 * @param {string} [options.timezone]
 * @param {number} [options.now]
 * @param {number} [options.opensAt]
 * @param {number} [options.closesAt]
 * @returns `{orgId, eventId, name, mainDoor, sideDoor, scanner, lead, inactive, password}`. A door is
 *   its session id, and each of the staff is `{id, email, displayName}`.
 */
export async function seedEvent(db, options = {}) {
  const {
    tickets = [],
    name = 'Spring Gala',
    venueLabel = 'Town Hall',
    timezone = 'UTC',
  } = options;
  const { now = Date.now(), opensAt = now - 2 * HOUR, closesAt = now + 12 * HOUR } = options;

  const records = await db.transaction(async (tx) => {
    const orgId = await addOrg(tx, `Organizer ${randomUUID().slice(0, 8)}`);
    const inactiveOrgId = await addOrg(tx, `Lapsed ${randomUUID().slice(0, 8)}`);
    await setOrgActive(tx, inactiveOrgId, false);
    const times = { startsAt: opensAt, endsAt: closesAt };
    const eventId = await addEvent(tx, { orgId, name, venueLabel, timezone, ...times });
    const mainDoor = await addSession(tx, { eventId, doorLabel: 'Main door', opensAt, closesAt });
    const sideDoor = await addSession(tx, { eventId, doorLabel: 'Side door', opensAt, closesAt });
    for (const ticket of tickets) await addTicket(tx, eventId, ticket, now);
    return { orgId, inactiveOrgId, eventId, mainDoor, sideDoor };
  });

  const { inactiveOrgId, ...ids } = records;
  const atBothDoors = { orgId: ids.orgId, sessionIds: [ids.mainDoor, ids.sideDoor], now };
  const [scanner, lead, inactive] = await Promise.all([
    seedStaff(db, atBothDoors),
    seedStaff(db, { ...atBothDoors, name: 'Lee Lead', isLead: true }),
    seedStaff(db, { orgId: inactiveOrgId, name: 'Ina Inactive' }),
  ]);
  return { ...ids, name, scanner, lead, inactive, password: PASSWORD };
}

/**
 * A bearer token, without signing in.
 * @param {Database} db
 * @param {{id: string}} user
 */
export const mintToken = (db, user, now = Date.now()) => issueToken(db, user, now);

/**
 * A ticket's row, in camelCase with times in epoch milliseconds, or null.
 * @param {Database} db
 */
export const readTicket = (db, eventId, code) =>
  db.get('SELECT * FROM tickets WHERE event_id = ? AND code = ?', eventId, code);

/** @param {Database} db */
export const readTickets = (db, eventId) =>
  db.all('SELECT * FROM tickets WHERE event_id = ? ORDER BY code', eventId);

/**
 * An event's scans, in the order in which they reached the server.
 * @param {Database} db
 * @returns {Promise<import('../../server/db/scans.js').Scan[]>}
 */
export const readScans = (db, eventId) =>
  db.all(
    `SELECT scans.* FROM scans JOIN sessions ON sessions.id = scans.session_id
     WHERE sessions.event_id = ? ORDER BY scans.rowid`,
    eventId,
  );

/**
 * Starts `checkin` as a process of its own.
 * @param {string[]} args
 * @param {{input?: string, env?: object, cwd?: string, bin?: string}} [options]
 * @returns `output` grows as the process writes, and `exited` gives `{status, stdout, stderr}`.
 */
export function spawnCheckin(args, { input = '', env, cwd, bin = BIN } = {}) {
  const child = spawn(process.execPath, [bin, ...args], { cwd, env: { ...process.env, ...env } });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  child.stdin.on('error', () => {}).end(input);
  const exited = new Promise((done) => child.on('close', (status) => done({ status, ...output })));
  return { child, output, exited };
}

/**
 * Starts `checkin serve` or `checkin demo`, and waits until it listens.
 * @param {Parameters<typeof spawnCheckin>} command
 */
export async function spawnListening(...command) {
  const running = spawnCheckin(...command);
  const kill = () => running.child.kill();
  process.once('exit', kill);
  running.exited.then(() => process.off('exit', kill));

  const url = await new Promise((found, fail) => {
    running.child.stdout.on('data', () => {
      const match = /^Listening on (\S+)\n/m.exec(running.output.stdout);
      if (match) found(match[1]);
    });
    running.exited.then(({ stderr }) => fail(new Error(`The server did not start: ${stderr}`)));
  });
  const stop = (signal = 'SIGTERM') => (running.child.kill(signal), running.exited);
  return { ...running, url, stop };
}

/**
 * Runs `checkin serve` on a free loopback port, with a data folder that `stop()` removes.
 * @param {{args?: string[]}} [options] Further arguments for `serve`.
 */
export async function startServer({ args = [] } = {}) {
  const dataDir = makeTempDir();
  const db = await openDatabase(dataDir);
  const server = await spawnListening(['serve', '--port', '0', '--data', dataDir, ...args]);
  return {
    url: server.url,
    dataDir,
    /** A connection of the test's own, for the functions in server/db. */
    db,
    /** The server's process: see spawnListening. */
    process: server,
    /** Runs a command on the same data. It gives stdout, trimmed, or throws stderr. */
    async checkin(...command) {
      const { status, stdout, stderr } = await spawnCheckin(['--data', dataDir, ...command]).exited;
      if (status !== 0) throw new Error(stderr.trim());
      return stdout.trim();
    },
    /** @param {Parameters<typeof seedEvent>[1]} [options] */
    addEvent: (options) => seedEvent(db, options),
    token: (user) => mintToken(db, user),
    ticket: (eventId, code) => readTicket(db, eventId, code),
    tickets: (eventId) => readTickets(db, eventId),
    scans: (eventId) => readScans(db, eventId),
    async stop() {
      await server.stop();
      await db.close();
      removeDir(dataDir);
    },
  };
}
