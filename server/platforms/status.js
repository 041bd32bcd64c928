/** What the organizer is told of an event's platform. The token is never part of it. */
import { countUnsentEntries, listProblems } from '../db/platformRecords.js';
import { findConnection, findLinkedEvent } from '../db/platforms.js';
import { formatTime } from '../domain/times.js';
import { count, listSome } from '../wording.js';
import { ADAPTERS } from './adapters.js';

/** @typedef {Awaited<ReturnType<typeof readPlatformStatus>>} PlatformStatus */

const PROBLEM_WORDS = {
  entry: ['check-in', 'not recorded there'],
  undo: ['undo', 'not recorded there'],
  ticket: ['ticket', 'left out'],
};

/**
 * @param {import('../db/queries.js').Queries} db
 * @param {string} eventId
 */
export async function readPlatformStatus(db, eventId) {
  const event = await findLinkedEvent(db, eventId);
  const connection = event && (await findConnection(db, event.connectionId));
  if (!event || !connection) return null;
  const { address, heardAt, silentSince, failure } = connection;
  const { title, writing } = ADAPTERS[connection.platform];
  /** @type {import('./setUp.js').KnownSetUp} */
  const { lists } = event.setUp;
  /** @type {import('./adapters.js').Shop} */
  const { leftOut, isTestMode } = connection.shop;
  return {
    title,
    address,
    heardAt,
    silentSince,
    failure,
    leftOut,
    isTestMode,
    isDate: event.dateId !== '',
    isConnected: connection.token !== null,
    isReadingAll: connection.reading.sweep !== null,
    unsent: writing ? await countUnsentEntries(db, eventId, event.written) : null,
    problems: await listProblems(db, eventId),
    lists: lists.map(({ name, differences = [] }) => ({ name, differences })),
  };
}

/**
 * @param {PlatformStatus} status
 * @param {string} timezone
 * @returns {string[]}
 */
export function describePlatform(status, timezone) {
  if (!status) return [];
  const { title, address, isConnected, heardAt, silentSince, failure, unsent } = status;
  const details = [
    silentSince === null
      ? `Last read at ${formatTime(heardAt, timezone)}`
      : `No word from ${title} since ${formatTime(silentSince, timezone)}`,
    failure && `The last try failed. ${failure}`,
    status.isReadingAll && 'Not all tickets have been read yet',
    unsent === null && `Check-ins do not go back to ${title}`,
    unsent && `Waiting to be sent: ${count(unsent, 'check-in')}`,
    ...describeLimits(status),
  ];
  return [
    `${isConnected ? 'Connected to' : 'Disconnected from'} ${title}: ${address}`,
    ...details.flatMap((line) => (line ? `  ${line}` : [])),
  ];
}

/**
 * Where the doors and the platform differ.
 * @param {NonNullable<PlatformStatus>} status
 */
export function describeLimits({ title, lists, leftOut, isTestMode, isDate, problems }) {
  const lines = lists.flatMap(({ name, differences }) =>
    differences.map((difference) => `The list "${name}" ${difference}`),
  );
  if (isTestMode)
    lines.push(
      `The shop is in test mode, and test orders are no tickets. Turn test mode off in ${title}, and then make an order`,
    );
  if (lists.length === 0) {
    const lack = isDate ? 'no check-in list for this date alone' : 'no check-in list';
    lines.push(`${title} has ${lack}. Make one there, and it becomes a door`);
  }
  if (leftOut.length > 0)
    lines.push(`Left out, as they are not for admission: ${listSome(leftOut)}`);

  /** @type {Map<string, typeof problems>} */
  const groups = new Map();
  for (const problem of problems) {
    const key = `${problem.kind} ${problem.reason}`;
    (groups.get(key) ?? groups.set(key, []).get(key))?.push(problem);
  }
  for (const group of groups.values()) {
    const [noun, fate] = PROBLEM_WORDS[group[0].kind];
    const names = group.flatMap(({ order, ref }) =>
      order ? `order ${order}` : ref ? `id ${ref}` : [],
    );
    const which = names.length > 0 ? ` (${listSome([...new Set(names)])})` : '';
    lines.push(`Refused: ${count(group.length, noun)} ${fate}, as ${group[0].reason}${which}`);
  }
  return lines;
}
