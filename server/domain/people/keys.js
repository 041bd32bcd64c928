/** A key lets an organization's own platform use the organizer API. */
import { randomBytes, randomUUID } from 'node:crypto';
import { findKeyOwner, insertKey, markKeyRevoked } from '../../db/keys.js';
import { organizerInactive, Refusal } from '../../refusal.js';
import { checkLabel } from '../text.js';
import { hashToken } from './tokens.js';

/** @import {Database} from '../../db/connection.js' */

/** Tells a key from a door's token at a glance, and keeps it from looking like an option. */
const PREFIX = 'checkin_';

/**
 * @param {Database} db
 * @param {{orgId: string, label?: string}} owner
 * @param {number} now
 * @returns {Promise<string>} The key, of which only a hash is stored.
 */
export async function addKey(db, { orgId, label }, now) {
  const secret = PREFIX + randomBytes(32).toString('base64url');
  const name = label === undefined ? null : checkLabel(label, "A key's name");
  const key = { id: randomUUID(), hash: hashToken(secret), orgId, label: name, createdAt: now };
  await db.transaction((tx) => insertKey(tx, key));
  return secret;
}

/**
 * @param {Database} db
 * @param {string} keyOrId
 * @param {number} now
 */
export async function revokeKey(db, keyOrId, now) {
  const key = { id: keyOrId.trim().toLowerCase(), hash: hashToken(keyOrId.trim()) };
  if (await db.transaction((tx) => markKeyRevoked(tx, key, now))) return;
  throw new Refusal(
    'not_found',
    'There is no such key. Give the key, or its id from "checkin list".',
  );
}

/**
 * @param {import('../../db/queries.js').Queries} db
 * @param {string} keyHash
 * @returns {Promise<string>} The id of the key's organization.
 */
export async function identifyKey(db, keyHash) {
  const owner = await findKeyOwner(db, keyHash);
  if (!owner) {
    throw new Refusal(
      'unauthorized',
      'Send "Authorization: Bearer <key>" with a key that is not revoked.',
    );
  }
  if (!owner.orgActive) throw organizerInactive();
  return owner.orgId;
}
