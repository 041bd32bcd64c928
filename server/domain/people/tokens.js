import { hash, randomBytes } from 'node:crypto';
import { TOKEN_LIFETIME } from '../../../rules/limits.js';
import { spendInvitation } from '../../db/invitations.js';
import { deleteTokensOf, findLiveToken, insertToken, isOfDeletedAccount } from '../../db/tokens.js';
import { organizerInactive, Refusal } from '../../refusal.js';

/** @import {Queries} from '../../db/queries.js' */
/** @typedef {{userId: string, orgId: string, tokenHash: string}} Caller */

export { deleteTokensOf as endTokens };

/** @param {string} token */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/**
 * @param {Queries} tx
 * @param {string} userId
 * @param {number} from When its lifetime starts.
 * @param {typeof hashToken} [hashOf]
 */
export async function issueToken(tx, userId, from, hashOf = hashToken) {
  const token = randomBytes(32).toString('base64url');
  await insertToken(tx, { hash: hashOf(token), userId, expiresAt: from + TOKEN_LIFETIME });
  return token;
}

/**
 * Who holds a token. The first use of an invitation's token spends the invitation.
 * @param {Queries} db
 * @param {string} tokenHash
 * @param {number} now
 * @param {{evenIfInactive?: boolean}} [leniency]
 * @returns {Promise<Caller | Refusal>} A refusal is not thrown, which would undo a shared commit.
 */
export async function identify(db, tokenHash, now, leniency) {
  const token = await findLiveToken(db, tokenHash, now);
  if (!token && (await isOfDeletedAccount(db, tokenHash))) {
    return new Refusal('unauthorized', 'This account has been deleted.', {
      code: 'account_deleted',
    });
  }
  if (!token) {
    return new Refusal('unauthorized', 'You are signed out. Sign in again.', {
      code: 'signed_out',
    });
  }
  if (token.isPending) {
    await spendInvitation(db, tokenHash);
    // Someone else may have accepted the invitation meanwhile, which ends this token.
    return identify(db, tokenHash, now, leniency);
  }
  if (!token.orgActive && !leniency?.evenIfInactive) return organizerInactive();
  return { userId: token.userId, orgId: token.orgId, tokenHash };
}
