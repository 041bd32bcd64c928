/** Invitations, and the people and phones at an event's doors. */
import { renderSVG } from 'uqr';
import { isLoopback } from '../../rules/loopback.js';
import { trustPageOf } from '../../rules/privateAddress.js';
import { sessionOf } from '../domain/organizerApi/setUp.js';
import { assignAllEvents, shutOut } from '../domain/people/assignments.js';
import {
  cancelInvitations,
  invitationLink,
  invite,
  inviteToAllEvents,
} from '../domain/people/invitations.js';
import { doorsOf, memberOf, readTeam } from '../domain/reports/organization.js';
import { invitationSheet } from '../pages/invitationSheet.js';
import { LANGUAGES, wordsIn } from '../pages/languages.js';
import { Refusal } from '../refusal.js';
import { count } from '../wording.js';
import { originOf, sendSheet, show } from './pages.js';

/** @import {Pages, Visit} from './pages.js' */

/**
 * What the server knows of where phones reach it.
 * @typedef {object} Doors
 * @property {string} [given] The operator has said so.
 * @property {() => string | undefined} [known] From the local network, or from its certificate.
 * @property {() => string | null} [fingerprint] Of its own authority, on a local network.
 */

/** @param {string} address */
const isThisComputer = (address) => isLoopback(new URL(address).hostname);

/**
 * The address for a link that others will open. The organizer's own will do, unless it leads only
 * to their computer.
 * @param {Visit} visit
 * @param {Doors} doors
 */
export function addressFor(visit, { given, known }) {
  const own = originOf(visit);
  return given ?? (isThisComputer(own) ? known?.() : own) ?? own;
}

/**
 * The person whose id is in the path. Nobody shuts themselves out, so an organization keeps an organizer.
 * @param {Visit} visit
 */
export async function colleagueOf({ db, organizer, params }) {
  if (params.userId !== organizer.id) return memberOf(db, organizer.orgId, params.userId);
  throw new Refusal('conflict', 'You cannot remove yourself. Another organizer can.');
}

/** Each language under its own name. */
export const LANGUAGE_CHOICES = ['en', ...LANGUAGES.filter((tag) => tag !== 'en')].map((tag) => [
  tag === 'en' ? 'en-GB' : tag,
  new Intl.DisplayNames(tag, { type: 'language' }).of(tag),
]);

/** @param {string} link */
const qrImage = (link) =>
  `data:image/svg+xml,${encodeURIComponent(renderSVG(link, { border: 4 }))}`;

/** @param {Visit} visit */
const openDoors = async ({ db, event, now }) =>
  (await doorsOf(db, event.id)).filter(({ closesAt }) => now < closesAt);

/**
 * @param {Visit} visit
 * @param {Doors} doors
 */
async function inviteVolunteers(visit, doors) {
  const { db, event, organizer, form, text, now } = visit;
  const terms = { count: Number(text('count')), isLead: form.has('lead') };
  const chosen = (await openDoors(visit)).filter(({ id }) => form.getAll('doors').includes(id));
  const isForAll = form.has('allEvents');
  if (!isForAll && chosen.length === 0) {
    throw new Refusal('invalid', 'Choose one or more doors, or all events.', { field: 'doors' });
  }
  const secrets = await (isForAll
    ? inviteToAllEvents(db, { ...terms, orgId: event.orgId }, now)
    : invite(db, { ...terms, sessionIds: chosen.map(({ id }) => id) }, now));
  const address = addressFor(visit, doors);
  const links = secrets.map((secret) => invitationLink(address, secret));
  const trustPage = trustPageOf(address);
  // Slips that no phone can use are not worth printing, and the page says why.
  const isLocal = isThisComputer(address);
  if (text('as') !== 'slips' || isLocal) {
    const where = isForAll ? 'all events' : chosen.map(({ doorLabel }) => doorLabel).join(', ');
    return show(visit, 'invitations', { links, where, trustPage, isLocal, qrImage });
  }
  const to = isForAll ? { name: organizer.orgName } : chosen.map((door) => ({ ...door, event }));
  const trust = trustPage ? { url: trustPage, fingerprint: doors.fingerprint?.() ?? null } : null;
  const words = wordsIn([text('language')]);
  return sendSheet(visit, invitationSheet(to, links, { isLead: terms.isLead, trust }, words));
}

/**
 * @param {Pages} pages
 * @param {Doors} doors
 */
export function volunteerPages({ page, button, question }, doors) {
  const back = (/** @type {Visit} */ { base }) => `${base}/volunteers`;

  page(
    '/volunteers',
    'volunteers',
    async (visit) => {
      const open = await openDoors(visit);
      return {
        ...(await readTeam(visit.db, visit.event, visit.now)),
        doors: open.map(({ id, doorLabel }) => [id, doorLabel]),
        languages: LANGUAGE_CHOICES,
        values: { count: 1, doors: open.map(({ id }) => id) },
      };
    },
    (visit) => inviteVolunteers(visit, doors),
  );

  button('/volunteers/:userId/all-events', back, async (visit) => {
    const { db, event, params, form, now } = visit;
    const { id, displayName } = await memberOf(db, event.orgId, params.userId);
    await assignAllEvents(db, { userId: id, isLead: form.has('lead') }, now);
    return { to: back(visit), notice: `${displayName} has every present and future door.` };
  });

  question(
    '/volunteers/:userId/shut-out',
    async (visit) => ({
      title: `Shut ${(await colleagueOf(visit)).displayName} out?`,
      text: 'They are signed out on every phone, and lose every door. Their phone drops the guest list when it next reaches the server. To come back they need a new invitation.',
      yes: 'Shut out',
      back: back(visit),
    }),
    async (visit) => {
      const { id, displayName } = await colleagueOf(visit);
      await shutOut(visit.db, id, visit.now);
      return { to: back(visit), notice: `${displayName} is signed out, and has no door.` };
    },
  );

  /** @param {Visit} visit */
  const placeOf = async ({ db, event, params: { doorId } }) =>
    doorId === 'all-events' ? null : sessionOf(db, event.id, doorId);
  question(
    '/invitations/:doorId/cancel',
    async (visit) => ({
      title: `Cancel the unused invitations to ${(await placeOf(visit))?.doorLabel ?? 'all events'}?`,
      text: 'Their links and slips stop working, at all their doors. Volunteers who have already accepted go on scanning.',
      yes: 'Cancel invitations',
      back: back(visit),
    }),
    async (visit) => {
      const to = (await placeOf(visit))?.id ?? { orgId: visit.event.orgId };
      const ended = await cancelInvitations(visit.db, to);
      return { to: back(visit), notice: `Ended ${count(ended, 'invitation')}.` };
    },
  );
}
