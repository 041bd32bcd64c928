/**
 * An invitation is a secret that gives some doors, or all events, to one account: the one that is signed in, or a
 * new one. Until a new account's token is first used, accepting again hands the same account over,
 * so a lost reply does not use the invitation up.
 */
import { randomBytes, randomUUID } from 'node:crypto';
import { isSameLabel } from '../../../rules/verdict.js';
import { findAssignment, listOpenSessionIds } from '../../db/assignments.js';
import {
  cancelUnspentInvitations,
  findInvitation,
  insertInvitations,
  insertOrgInvitations,
  linkInvitation,
  retakePendingUser,
} from '../../db/invitations.js';
import { findOrg } from '../../db/orgs.js';
import { listSessionsOf } from '../../db/sessions.js';
import { renewToken } from '../../db/tokens.js';
import { findUserById, insertUser, reopenRecoveredUser, updateAllEvents } from '../../db/users.js';
import { organizerInactive, Refusal } from '../../refusal.js';
import { existing, requireSession } from '../timeline/setUpChanges.js';
import { grant } from './assignments.js';
import { checkDisplayName, eraseAccount } from './staff.js';
import { endTokens, hashToken, identify, issueToken } from './tokens.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @import {Queries} from '../../db/queries.js' */
/** @import {Staff} from '../../db/users.js' */
/** @import {Caller} from './tokens.js' */

const INVITATION_LIMIT = 500;
const DOOR_LIMIT = 100;
/** Invitations times doors. It keeps the write short, since doors wait for it. */
const PLACE_LIMIT = 10_000;
/** Other invitations end with their doors. A slip for all events must not work for ever. */
const ALL_EVENTS_LIFETIME = 90 * 24 * 60 * 60 * 1000;

/** By the state that the invitation is in. */
const REFUSALS = /** @type {const} */ ({
  invalid: ['not_found', 'invite_invalid', 'This invitation is not known here.'],
  used: ['conflict', 'invite_used', 'This invitation has been used.'],
  cancelled: ['forbidden', 'invite_ended', 'This invitation was cancelled.'],
  ended: ['forbidden', 'invite_ended', 'This invitation has ended.'],
});

/** @param {keyof typeof REFUSALS | 'inactive'} state */
function refusal(state) {
  if (state === 'inactive') return organizerInactive();
  const [kind, code, message] = REFUSALS[state];
  return new Refusal(kind, `${message} Ask the organizer for a new one.`, { code });
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} now
 * @returns The event's doors that have not closed. It throws if there is none.
 */
export async function openDoorsOf(db, eventId, now) {
  const doors = (await listSessionsOf(db, eventId)).filter(({ closesAt }) => now < closesAt);
  if (doors.length > 0) return doors;
  throw new Refusal('conflict', 'The event has no open or coming door to invite anyone to.');
}

/**
 * @param {Database} db
 * @param {{sessionIds: string[], count?: number, isLead?: boolean}} request
 * @param {number} now
 * @returns {Promise<string[]>} The secrets, each for all the doors. Only their hashes are stored.
 */
export async function invite(db, { sessionIds: named, count = 1, isLead = false }, now) {
  const secrets = makeSecrets(count);
  const sessionIds = [...new Set(named)];
  if (sessionIds.length < 1 || sessionIds.length > DOOR_LIMIT) {
    throw new Refusal('invalid', `An invitation is for 1 to ${DOOR_LIMIT} doors.`);
  }
  const most = Math.floor(PLACE_LIMIT / sessionIds.length);
  if (count > most) {
    throw new Refusal(
      'invalid',
      `For ${sessionIds.length} doors, make up to ${most} invitations at a time.`,
    );
  }
  const rows = secrets
    .map(hashToken)
    .flatMap((hash) =>
      sessionIds.map((sessionId) => ({ hash, sessionId, isLead: Number(isLead) })),
    );
  await db.transaction(async (tx) => {
    await checkDoors(tx, sessionIds, now);
    await insertInvitations(tx, rows);
  });
  return secrets;
}

/**
 * @param {Database} db
 * @param {{orgId: string, count?: number, isLead?: boolean}} request
 * @param {number} now
 * @returns {Promise<string[]>} The secrets, each for every present and future door.
 */
export async function inviteToAllEvents(db, { orgId, count = 1, isLead = false }, now) {
  const secrets = makeSecrets(count);
  const terms = { orgId, isLead: Number(isLead), expiresAt: now + ALL_EVENTS_LIFETIME };
  const rows = secrets.map((secret) => ({ ...terms, hash: hashToken(secret) }));
  await db.transaction((tx) => insertOrgInvitations(tx, rows));
  return secrets;
}

/** @type {(address: string, secret: string) => string} */
export const invitationLink = (address, secret) => `${address}/#invite=${secret}`;

/** @param {number} count */
export function makeSecrets(count) {
  if (!Number.isInteger(count) || count < 1 || count > INVITATION_LIMIT) {
    throw new Refusal('invalid', `Make 1 to ${INVITATION_LIMIT} invitations at a time.`);
  }
  return Array.from({ length: count }, () => randomBytes(24).toString('base64url'));
}

/**
 * @param {Transaction} tx
 * @param {string[]} sessionIds
 * @param {number} now
 */
async function checkDoors(tx, sessionIds, now) {
  const doors = await Promise.all(sessionIds.map((id) => requireSession(tx, id)));
  const closed = doors.find(({ session }) => now >= session.closesAt)?.session;
  if (closed) {
    throw new Refusal(
      'conflict',
      `${closed.doorLabel} has closed, so nobody can be invited to it.`,
    );
  }
  if (doors.some(({ event }) => event.orgId !== doors[0].event.orgId)) {
    throw new Refusal('invalid', "An invitation's doors must belong to one organization.");
  }
}

/**
 * Ends, at all their doors, the unused invitations that include this one, and any token that one has
 * given and that nobody has used yet. Accounts in use stay.
 * @param {Database} db
 * @param {import('../../db/invitations.js').Place} to
 * @returns {Promise<number>} How many it ended.
 */
export const cancelInvitations = (db, to) =>
  db.transaction(async (tx) => {
    const holders = await cancelUnspentInvitations(tx, to);
    for (const userId of holders) if (userId) await eraseAccount(tx, userId);
    return holders.length;
  });

/**
 * Where an invitation stands for a caller. Only one that can be accepted comes with its doors.
 * @param {Queries} tx
 * @param {string} hash
 * @param {Caller | null} caller
 * @param {number} now
 */
async function readInvitation(tx, hash, caller, now) {
  /** @param {keyof typeof REFUSALS | 'inactive' | 'yours'} state */
  const only = (state) => ({ state });
  const invitation = await findInvitation(tx, hash);
  if (!invitation) return only('invalid');
  const { userId, isLead, isCancelled } = invitation;
  if (isCancelled) return only('cancelled');
  if (userId !== null && userId === caller?.userId) return only('yours');

  const isForAll = 'orgId' in invitation;
  const sessionIds = isForAll
    ? await listOpenSessionIds(tx, invitation.orgId, now)
    : invitation.sessionIds;
  const all = await Promise.all(sessionIds.map((id) => requireSession(tx, id)));
  const doors = all.filter(({ session }) => now < session.closesAt);
  if (isForAll ? now >= invitation.expiresAt : doors.length === 0) return only('ended');
  const orgId = isForAll ? invitation.orgId : doors[0].event.orgId;
  const org = existing(await findOrg(tx, orgId), 'organization');
  if (!org.active) return only('inactive');
  if (userId !== null) {
    const held = await Promise.all(
      sessionIds.map((sessionId) => findAssignment(tx, { userId, sessionId })),
    );
    const holder = await findUserById(tx, userId);
    if (!holder?.isPending) return only('used');
    if (isForAll && holder.leadsAllEvents === null) return only('cancelled');
    if (held.some((assignment) => assignment && assignment.revokedAt !== null))
      return only('cancelled');
  }
  return {
    state: /** @type {const} */ ('open'),
    org,
    doors,
    isForAll,
    isLead: isLead === 1,
    holderId: userId,
  };
}

/**
 * @param {Database} db
 * @param {string | undefined} token
 * @param {number} now
 * @returns {Promise<Caller | Refusal | null>}
 */
const holderOf = async (db, token, now) =>
  token ? identify(db, hashToken(token), now, { evenIfInactive: true }) : null;

/**
 * Tells what an invitation offers, and spends nothing.
 * @param {Database} db
 * @param {{invite: string, token?: string}} request
 * @param {number} now
 */
export async function lookAtInvitation(db, { invite: secret, token }, now) {
  const holder = await holderOf(db, token, now);
  const caller = holder instanceof Refusal ? null : holder;
  const found = await db.readTransaction((tx) =>
    readInvitation(tx, hashToken(secret), caller, now),
  );
  return found.state === 'open' ? { ...found, joins: caller?.orgId === found.org.id } : found;
}

/**
 * Gives the doors to the token's account if that is of the same organization, and else to a new one.
 * @param {Database} db
 * @param {{invite: string, displayName?: string, token?: string, former?: Staff}} request `former` is
 *   whoever has been proved to have scanned on this phone before.
 * @param {number} now
 */
export async function acceptInvitation(db, { invite: secret, displayName, token, former }, now) {
  const hash = hashToken(secret);
  const holder = await holderOf(db, token, now);
  if (holder instanceof Refusal && displayName === undefined) throw holder;
  const caller = holder instanceof Refusal ? null : holder;
  // Anyone can send a made-up secret, and that must not cost the doors a write.
  if (!(await findInvitation(db, hash))) throw refusal('invalid');

  const accepted = await db.transaction(async (tx) => {
    const found = await readInvitation(tx, hash, caller, now);
    if (found.state !== 'open' && found.state !== 'yours') return refusal(found.state);
    const isNew = found.state === 'open' && caller?.orgId !== found.org.id;
    const userId = isNew
      ? await openAccount(tx, found, checkDisplayName(displayName ?? ''), former)
      : existing(caller, 'account').userId;
    const user = existing(await findUserById(tx, userId), 'account');
    if (found.state === 'open') await grantInvitedDoors(tx, { ...found, hash }, user, now);
    if (found.state === 'open' && caller && !isNew) await renewToken(tx, caller.tokenHash, now);
    return { token: isNew ? await issueToken(tx, userId, now) : token, user };
  });
  if (accepted instanceof Refusal) throw accepted;
  return accepted;
}

/** @typedef {Extract<Awaited<ReturnType<typeof readInvitation>>, {state: 'open'}>} OpenInvitation */

/**
 * Makes the invitation's account, or takes over the one whose token nobody has used. A volunteer whose
 * account a restore has lost gets that one back, and with it their History.
 * @param {Transaction} tx
 * @param {OpenInvitation} invitation
 * @param {string} displayName
 * @param {Staff} [former]
 */
async function openAccount(tx, { org, holderId }, displayName, former) {
  const isFormer =
    former?.invited && former.orgId === org.id && isSameLabel(former.displayName, displayName);
  if (isFormer && (await findUserById(tx, former.id))?.isRecovered) {
    await reopenRecoveredUser(tx, former.id);
    return former.id;
  }
  const id = holderId ?? randomUUID();
  const account = { id, email: madeUpAddress(id, displayName), displayName };
  if (holderId === null) await insertUser(tx, { ...account, orgId: org.id, invited: 1 });
  else await Promise.all([retakePendingUser(tx, account), endTokens(tx, id)]);
  return id;
}

/**
 * @param {Transaction} tx
 * @param {OpenInvitation & {hash: string}} invitation
 * @param {import('../../db/users.js').User} user
 * @param {number} now
 */
async function grantInvitedDoors(tx, { hash, doors, isForAll, isLead, holderId }, user, now) {
  const { id: userId, leadsAllEvents } = user;
  if (isForAll) await updateAllEvents(tx, userId, Number(isLead || leadsAllEvents === 1));
  if (holderId !== null && holderId !== userId) await eraseAccount(tx, holderId);
  await linkInvitation(tx, hash, userId);
  for (const { session } of doors) {
    const held = await findAssignment(tx, { userId, sessionId: session.id });
    const leadsAlready = held?.isLead === 1 && held.revokedAt === null;
    await grant(tx, session, { userId, isLead: isLead || leadsAlready }, now);
  }
}

/**
 * Every account goes by an address. Mail to `.invalid` can reach nobody.
 * @param {string} id
 * @param {string} displayName
 */
function madeUpAddress(id, displayName) {
  const words = displayName
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]{1,20}/g);
  return `${words?.slice(0, 2).join('.') ?? 'volunteer'}.${id.slice(0, 8)}@invited.invalid`;
}
