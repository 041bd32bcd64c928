/** What the organizer is told of an event's platform. The token is never part of it. */
import { countUnsentEntries, findConnection, listProblems } from '../db/platforms.js';
import { formatTime } from '../domain/times.js';
import { count, listSome } from '../wording.js';
import { ADAPTERS } from './adapters.js';
import { obstaclesOf } from './setUp.js';

/** @typedef {Awaited<ReturnType<typeof readPlatformStatus>>} PlatformStatus */

const FATES = {
  entry: ['check-in', 'not recorded there'],
  undo: ['undo', 'not recorded there'],
  ticket: ['ticket', 'left out'],
};

/**
 * @param {import('../db/queries.js').Queries} db
 * @param {string} eventId
 */
export async function readPlatformStatus(db, eventId) {
  const connection = await findConnection(db, eventId);
  if (!connection) return null;
  const { address, heardAt, silentSince, failure } = connection;
  const { title, writing } = ADAPTERS[connection.platform];
  /** @type {import('./setUp.js').KnownSetUp} */
  const { lists, places, leftOut } = connection.setUp;
  return {
    title,
    address,
    heardAt,
    silentSince,
    failure,
    leftOut,
    isConnected: connection.token !== null,
    isSweeping: connection.reading.sweep !== null,
    unsent: writing ? await countUnsentEntries(db, eventId, connection.written) : null,
    problems: await listProblems(db, eventId),
    lists: lists.map((list) => ({
      name: list.name,
      obstacles: obstaclesOf(list),
      hasDoor: places[list.id].sessionId !== null,
    })),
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
    status.isSweeping && 'Not all tickets have been read yet',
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
export function describeLimits({ title, lists, leftOut, problems }) {
  const lines = lists
    .filter(({ obstacles }) => obstacles.length > 0)
    .map(({ name, obstacles, hasDoor }) => {
      const list = `The list "${name}" has ${obstacles.join(' and ')}`;
      return hasDoor
        ? `${list}, which its door ignores`
        : `${list}, which a door cannot follow. It has no door: connect again with --yes for one that ignores them`;
    });
  if (lists.length === 0)
    lines.push(`${title} has no check-in list. Make one there, and it becomes a door`);
  if (leftOut.length > 0)
    lines.push(`Left out, as they are not for admission: ${listSome(leftOut)}`);

  /** @type {Map<string, typeof problems>} */
  const groups = new Map();
  for (const problem of problems) {
    const key = `${problem.kind} ${problem.reason}`;
    (groups.get(key) ?? groups.set(key, []).get(key))?.push(problem);
  }
  for (const group of groups.values()) {
    const [noun, fate] = FATES[group[0].kind];
    const names = group.flatMap(({ order, ref }) =>
      order ? `order ${order}` : ref ? `id ${ref}` : [],
    );
    const which = names.length > 0 ? ` (${listSome([...new Set(names)])})` : '';
    lines.push(`Refused: ${count(group.length, noun)} ${fate}, as ${group[0].reason}${which}`);
  }
  return lines;
}
