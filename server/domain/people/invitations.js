/**
 * An invitation is a secret that makes an account at one door. Until that account's token is first
 * used, accepting it again hands the same account over, so a lost reply spends nothing.
 */
import { randomBytes, randomUUID } from 'node:crypto';
import { findAssignment } from '../../db/assignments.js';
import {
  cancelUnspentInvitations,
  findInvitation,
  insertInvitation,
  linkInvitation,
  retakePendingUser,
} from '../../db/invitations.js';
import { isOrgActive } from '../../db/orgs.js';
import { findUserById, insertUser } from '../../db/users.js';
import { organizerInactive, Refusal } from '../../refusal.js';
import { existing, requireSession } from '../events/setUpChanges.js';
import { grant } from './assignments.js';
import { checkDisplayName, eraseAccount } from './staff.js';
import { endTokens, hashToken, issueToken } from './tokens.js';

/** @import {Database, Transaction} from '../../db/connection.js' */

const INVITATION_LIMIT = 500;

const REFUSALS = /** @type {const} */ ({
  invite_invalid: ['not_found', 'This invitation is not known here. Ask the organizer for one.'],
  invite_used: ['conflict', 'This invitation has been used. Ask the organizer for a new one.'],
  invite_ended: ['forbidden', 'This invitation has ended. Ask the organizer for a new one.'],
});

/** @param {keyof typeof REFUSALS} code */
const refusal = (code) => new Refusal(REFUSALS[code][0], REFUSALS[code][1], { code });

/**
 * @param {Database} db
 * @param {{sessionId: string, count?: number, isLead?: boolean}} request
 * @param {number} now
 * @returns {Promise<string[]>} The secrets, of which only hashes are stored.
 */
export async function invite(db, { sessionId, count = 1, isLead = false }, now) {
  if (!Number.isInteger(count) || count < 1 || count > INVITATION_LIMIT) {
    throw new Refusal('invalid', `Make 1 to ${INVITATION_LIMIT} invitations at a time.`);
  }
  const secrets = Array.from({ length: count }, () => randomBytes(24).toString('base64url'));
  await db.transaction(async (tx) => {
    const { session } = await requireSession(tx, sessionId);
    if (now >= session.closesAt) {
      throw new Refusal(
        'conflict',
        `${session.doorLabel} has closed, so nobody can be invited to it.`,
      );
    }
    const terms = { sessionId, isLead: Number(isLead) };
    await Promise.all(
      secrets.map((secret) => insertInvitation(tx, { hash: hashToken(secret), ...terms })),
    );
  });
  return secrets;
}

/**
 * Ends a door's invitations that have not been used, and any token that one has given and that
 * nobody has used yet. Accounts in use stay.
 * @param {Database} db
 * @param {string} sessionId
 * @returns {Promise<number>} How many it ended.
 */
export const cancelInvitations = (db, sessionId) =>
  db.transaction(async (tx) => {
    const ended = await cancelUnspentInvitations(tx, sessionId);
    for (const { userId } of ended) if (userId) await eraseAccount(tx, userId);
    return ended.length;
  });

/**
 * @param {Database} db
 * @param {{invite: string, displayName: string}} request
 * @param {number} now
 */
export async function acceptInvitation(db, request, now) {
  const displayName = checkDisplayName(request.displayName);
  const hash = hashToken(request.invite);
  // Anyone can send a made-up secret, and that must not cost the doors a write.
  if (!(await findInvitation(db, hash))) throw refusal('invite_invalid');
  const accepted = await db.transaction((tx) => accept(tx, hash, displayName, now));
  if (accepted instanceof Refusal) throw accepted;
  return accepted;
}

/**
 * @param {Transaction} tx
 * @param {string} hash
 * @param {string} displayName
 * @param {number} now
 */
async function accept(tx, hash, displayName, now) {
  const invitation = await findInvitation(tx, hash);
  if (!invitation) return refusal('invite_invalid');
  const { session, event } = await requireSession(tx, invitation.sessionId);
  if (invitation.isCancelled || now >= session.closesAt) return refusal('invite_ended');
  if (!(await isOrgActive(tx, event.orgId))) return organizerInactive();

  const id = invitation.userId ?? randomUUID();
  const account = { id, email: madeUpAddress(id, displayName), displayName };
  if (invitation.userId === null) {
    await insertUser(tx, { ...account, orgId: event.orgId, invited: 1 });
    await linkInvitation(tx, hash, id);
    await grant(tx, session, { userId: id, isLead: invitation.isLead === 1 }, now);
  } else {
    const assignment = await findAssignment(tx, { userId: id, sessionId: session.id });
    if (assignment && assignment.revokedAt !== null) return refusal('invite_ended');
    if (!(await retakePendingUser(tx, account))) return refusal('invite_used');
    await endTokens(tx, id);
  }
  // There is no password to sign in again with, so the token's days count from the door's opening.
  const token = await issueToken(tx, id, Math.max(now, session.opensAt));
  return { token, user: existing(await findUserById(tx, id), 'account') };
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
