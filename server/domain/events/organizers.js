/**
 * An organizer is an account that may use the organizer's page. It is made by a link that works
 * once, and it leads at all of its organization's doors.
 */
import {
  deleteOrganizerLink,
  findOrganizerLink,
  insertOrganizerLinks,
} from '../../db/organizerLinks.js';
import { findOrg } from '../../db/orgs.js';
import { findUser, findUserById, updateIsOrganizer } from '../../db/users.js';
import { organizerInactive, Refusal } from '../../refusal.js';
import { writeAllEvents } from '../people/assignments.js';
import { inTurn } from '../people/hashQueue.js';
import { makeSecrets } from '../people/invitations.js';
import { hashPassword } from '../people/passwords.js';
import { signIn } from '../people/signIn.js';
import { checkPassword, writeStaff } from '../people/staff.js';
import { hashToken, identify, issueToken } from '../people/tokens.js';
import { existing } from '../timeline/setUpChanges.js';
import { createOrg } from './orgs.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @import {Queries} from '../../db/queries.js' */
/** @typedef {import('../../db/users.js').User & {orgName: string, tokenHash: string}} Organizer */

export const PAGE_PATH = '/organize';
export const LINK_DAYS = 7;

/**
 * The page's tokens are hashed apart, so that a phone which an organizer lends to a door opens no page.
 * @param {string} token
 */
const hashPageToken = (token) => hashToken(`page ${token}`);

/**
 * @param {Database} db
 * @param {{orgId: string | null, invitedBy?: string}} terms With no organization, the link makes
 *   the server's first.
 * @param {number} now
 * @returns {Promise<string>} The link's path.
 */
export async function inviteOrganizer(db, { orgId, invitedBy }, now) {
  const [secret] = makeSecrets(1);
  const expiresAt = now + LINK_DAYS * 24 * 60 * 60 * 1000;
  await insertOrganizerLinks(db, [
    { hash: hashToken(secret), orgId, invitedBy: invitedBy ?? null, expiresAt },
  ]);
  return `${PAGE_PATH}/join/${secret}`;
}

/**
 * Tells whose link this is, and spends nothing.
 * @param {Queries} db
 * @param {string} secret
 * @param {number} now
 */
export async function readOrganizerLink(db, secret, now) {
  const link = await findOrganizerLink(db, hashToken(secret), now);
  if (link) return link;
  throw new Refusal(
    'gone',
    'This link has been used, or has ended. Sign in, or ask for a new one.',
  );
}

/**
 * Spends a link. If the address has an account in that organization, it gets this password.
 * @param {Database} db
 * @param {{secret: string, orgName: string, displayName: string, email: string, password: string}} form
 * @param {number} now
 * @returns {Promise<string>} A token for the page.
 */
export async function acceptOrganizerLink(db, { secret, orgName, password, ...person }, now) {
  // Anyone can send a made-up secret, and that must cost neither a hash nor a write.
  await readOrganizerLink(db, secret, now);
  const passwordHash = await inTurn(() => hashPassword(checkPassword(password)));
  return db.transaction(async (tx) => {
    const link = await readOrganizerLink(tx, secret, now);
    const orgId = link.orgId ?? (await createOrg(tx, orgName));
    const known = await findUser(tx, person.email);
    const own = known?.orgId === orgId ? known : null;
    const userId = await writeStaff(tx, own, { ...person, orgId, passwordHash });
    await makeOrganizer(tx, userId, now);
    await deleteOrganizerLink(tx, hashToken(secret), now);
    return issuePageToken(tx, userId, now);
  });
}

/** @type {(tx: Transaction, userId: string, now: number) => Promise<void>} */
export async function makeOrganizer(tx, userId, now) {
  await updateIsOrganizer(tx, userId, true);
  await writeAllEvents(tx, { userId, isLead: true }, now);
}

/** @type {(tx: Transaction, userId: string, now: number) => Promise<string>} */
async function issuePageToken(tx, userId, now) {
  if ((await findUserById(tx, userId))?.isOrganizer) {
    return issueToken(tx, userId, now, hashPageToken);
  }
  throw new Refusal('forbidden', 'This account is for scanning. Only an organizer signs in here.');
}

/**
 * @param {Database} db
 * @param {{email: string, password: string}} attempt
 * @param {() => number} now
 * @returns {Promise<string>} A token for the page.
 */
export async function signInOrganizer(db, attempt, now) {
  const { token } = await signIn(db, attempt, now, issuePageToken);
  if (token === null) throw organizerInactive();
  return token;
}

/**
 * @param {Queries} db
 * @param {string} token
 * @param {number} now
 * @returns {Promise<Organizer | null>} Null for whoever has to sign in.
 */
export async function identifyOrganizer(db, token, now) {
  const caller = await identify(db, hashPageToken(token), now);
  if (caller instanceof Refusal) return null;
  const user = await findUserById(db, caller.userId);
  if (!user?.isOrganizer) return null;
  const { name } = existing(await findOrg(db, user.orgId), 'organization');
  return { ...user, orgName: name, tokenHash: caller.tokenHash };
}
