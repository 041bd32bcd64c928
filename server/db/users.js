/** @import {Queries} from './queries.js' */
/** @typedef {{id: string, orgId: string, email: string, displayName: string, invited: number}} Staff */
/**
 * @typedef {Staff & {passwordHash?: string, platformPasswordHash: string | null, orgActive: number,
 *   isPending: number, isRecovered: number, isOrganizer: number, leadsAllEvents: number | null}} User
 */

const SELECT_USER = `
  SELECT u.id, u.org_id, u.email, u.display_name, u.password_hash, u.invited, u.is_pending, u.is_recovered,
    u.platform_password_hash, u.is_organizer, u.leads_all_events, o.active AS org_active
  FROM users u JOIN orgs o ON o.id = u.org_id`;

/** @param {string} email */
export const normalEmail = (email) => email.trim().toLowerCase();

/**
 * @param {any} row
 * @returns {User | null}
 */
const toUser = (row) => row && { ...row, passwordHash: row.passwordHash || undefined };

/**
 * @param {Queries} tx
 * @param {Staff & {passwordHash?: string}} user An invited one starts as pending.
 * @returns {Promise<boolean>} False when the e-mail address has an account.
 */
export async function insertUser(
  tx,
  { id, orgId, email, displayName, passwordHash = '', invited },
) {
  const added = await tx.run(
    `INSERT INTO users (id, org_id, email, display_name, password_hash, invited, is_pending)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (email) DO NOTHING`,
    ...[id, orgId, normalEmail(email), displayName, passwordHash, invited, invited],
  );
  return added === 1;
}

/**
 * @param {Queries} db
 * @param {string} email
 */
export async function findUser(db, email) {
  return toUser(await db.get(`${SELECT_USER} WHERE u.email = ?`, normalEmail(email)));
}

/**
 * @param {Queries} db
 * @param {string} id
 */
export async function findUserById(db, id) {
  return toUser(await db.get(`${SELECT_USER} WHERE u.id = ?`, id));
}

/**
 * @param {Queries} db
 * @returns {Promise<Staff[]>}
 */
export function listUsers(db) {
  return db.all('SELECT id, org_id, email, display_name, invited FROM users ORDER BY email');
}

/**
 * @param {Queries} tx
 * @param {string} id
 * @param {string} displayName
 */
export async function updateDisplayName(tx, id, displayName) {
  await tx.run('UPDATE users SET display_name = ? WHERE id = ?', displayName, id);
}

/**
 * With a password, an invited account is an ordinary one.
 * @param {Queries} tx
 * @param {string} id
 * @param {string} passwordHash
 */
export async function updatePassword(tx, id, passwordHash) {
  const sql =
    'UPDATE users SET password_hash = ?, invited = 0, is_pending = 0, is_recovered = 0 WHERE id = ?';
  await tx.run(sql, passwordHash, id);
}

/**
 * @param {Queries} tx
 * @param {string} id
 * @param {string} passwordHash Of the password that the organization's platform last gave.
 */
export async function updatePlatformPassword(tx, id, passwordHash) {
  await tx.run('UPDATE users SET platform_password_hash = ? WHERE id = ?', passwordHash, id);
}

/**
 * Assignments go with the user.
 * @param {Queries} tx
 * @param {string} id
 */
export async function deleteUserRow(tx, id) {
  await tx.run('DELETE FROM users WHERE id = ?', id);
}

/**
 * Adds an account that nobody can sign in to, for its scans to name.
 * @param {Queries} tx
 * @param {Staff} user
 * @returns {Promise<boolean>} False when the e-mail address has an account.
 */
export async function insertRecoveredUser(tx, user) {
  if (!(await insertUser(tx, user))) return false;
  await tx.run('UPDATE users SET is_recovered = 1, is_pending = 0 WHERE id = ?', user.id);
  return true;
}

/**
 * Gives a recovered account to whoever has accepted an invitation, as pending as a new one.
 * @type {(tx: Queries, id: string) => Promise<number>}
 */
export const reopenRecoveredUser = (tx, id) =>
  tx.run('UPDATE users SET is_recovered = 0, is_pending = 1 WHERE id = ?', id);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string[]>} The recovered accounts that were invited, and have scans at that event.
 */
export async function listRecoveredUserIds(db, eventId) {
  const sql = `SELECT id FROM users u WHERE is_recovered = 1 AND invited = 1
    AND EXISTS (SELECT 1 FROM scans WHERE user_id = u.id AND event_id = ?)`;
  return (await db.all(sql, eventId)).map(({ id }) => id);
}

/**
 * @param {Queries} tx
 * @param {string} id
 * @param {number | null} isLead Null ends it.
 */
export const updateAllEvents = (tx, id, isLead) =>
  tx.run('UPDATE users SET leads_all_events = ? WHERE id = ?', isLead, id);

/** @type {(tx: Queries, id: string, isOrganizer: boolean) => Promise<number>} */
export const updateIsOrganizer = (tx, id, isOrganizer) =>
  tx.run('UPDATE users SET is_organizer = ? WHERE id = ?', Number(isOrganizer), id);

/**
 * @param {Queries} db
 * @param {string} orgId
 * @returns {Promise<(Staff & Pick<User, 'isOrganizer' | 'leadsAllEvents'>)[]>} Its organizers, and
 *   whoever has all its events.
 */
export function listRegulars(db, orgId) {
  return db.all(
    `SELECT id, org_id, email, display_name, invited, is_organizer, leads_all_events FROM users
     WHERE org_id = ? AND (leads_all_events IS NOT NULL OR is_organizer = 1) ORDER BY display_name`,
    orgId,
  );
}
