/** An event's doors, with their hours and rules. */
import { findDoorTraps } from '../domain/events/doorTraps.js';
import { addSession, setSession } from '../domain/events/sessions.js';
import { sessionOf } from '../domain/organizerApi/setUp.js';
import { ticketTypesOf } from '../domain/reports/organization.js';
import { formatTime } from '../domain/times.js';
import { fieldTime, readTime } from './events.js';

/** @import {Pages, Visit} from './pages.js' */
/** @typedef {Awaited<ReturnType<typeof sessionOf>>} Door */

const HOUR = 60 * 60 * 1000;

/** @param {Visit} visit */
const doorOf = ({ db, event, params }) => sessionOf(db, event.id, params.doorId);

/** @param {Visit} visit */
const typesOf = async ({ db, event }) => (await ticketTypesOf(db, event.id)).filter(Boolean).sort();

/**
 * @param {Visit} visit
 * @param {Door} [door]
 */
function readDoor(visit, door) {
  const { text, event } = visit;
  /** @type {(name: string, stored?: number) => number | undefined} */
  const changedTime = (name, stored) => {
    const time = text(name) ? readTime(visit, name, event.timezone, stored) : stored;
    return time === stored ? undefined : time;
  };
  return {
    doorLabel: text('name'),
    opensAt: changedTime('opens', door?.opensAt),
    closesAt: changedTime('closes', door?.closesAt),
    admits: text('admits')
      .split(/\r?\n/)
      .filter((type) => type.trim()),
    checkpoint: text('checkpoint').trim(),
    exit: text('kind') === 'exit',
    reentry: text('kind') === 'reentry',
  };
}

/** @type {(visit: Visit, id: string) => Promise<import('./pages.js').Done>} */
const saved = async ({ db, event, base }, id) => ({
  to: base,
  notice: 'The door is saved.',
  warnings: await findDoorTraps(db, event, id),
});

/** @type {(change: (door: Door, now: number) => Partial<Door>) => import('./pages.js').Act} */
const changeHours = (change) => async (visit) => {
  const { db, event, base, now } = visit;
  const door = await doorOf(visit);
  const { doorLabel, closesAt } = await setSession(db, door.id, change(door, now), now);
  const state = now < closesAt ? `open until ${formatTime(closesAt, event.timezone)}` : 'closed';
  return { to: base, notice: `${doorLabel} is ${state}.` };
};

/** @param {Pages} pages */
export function doorPages({ page, button, question }) {
  page(
    '/new-door',
    'doorForm',
    async (visit) => ({ types: await typesOf(visit), values: { kind: 'entrance' } }),
    async (visit) =>
      saved(visit, await addSession(visit.db, { ...readDoor(visit), eventId: visit.event.id })),
  );

  page(
    '/doors/:doorId',
    'doorForm',
    async (visit) => {
      const door = await doorOf(visit);
      const values = {
        name: door.doorLabel,
        opens: fieldTime(door.opensAt, visit.event.timezone),
        closes: fieldTime(door.closesAt, visit.event.timezone),
        admits: door.admits.join('\n'),
        checkpoint: door.checkpoint,
        kind: door.exit ? 'exit' : door.reentry ? 'reentry' : 'entrance',
      };
      return { door, types: await typesOf(visit), values };
    },
    async (visit) => {
      const door = await doorOf(visit);
      await setSession(visit.db, door.id, readDoor(visit, door), visit.now);
      return saved(visit, door.id);
    },
  );

  const back = (/** @type {Visit} */ { base }) => base;
  button(
    '/doors/:doorId/open',
    back,
    changeHours(({ opensAt }, now) => ({ opensAt: Math.min(opensAt, now) })),
  );
  button(
    '/doors/:doorId/longer',
    back,
    changeHours(({ opensAt, closesAt }, now) => ({
      // A door that was called off has its opening still ahead.
      opensAt: Math.min(opensAt, now),
      closesAt: Math.max(closesAt, now) + HOUR,
    })),
  );
  question(
    '/doors/:doorId/close',
    async (visit) => ({
      title: `Close ${(await doorOf(visit)).doorLabel} now?`,
      text: 'Its phones stop scanning at once. You can open it again.',
      yes: 'Close door',
      back: visit.base,
    }),
    changeHours(({ closesAt }, now) => ({ closesAt: Math.min(closesAt, now) })),
  );
}
