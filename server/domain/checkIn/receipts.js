/**
 * A receipt is a fact that the server has sealed, and that a phone keeps. Nobody else can read, alter or make
 * one, so a server that a restore has set back can trust it. It is encrypted and not only signed,
 * since it holds a code or an e-mail address, and stays on a phone after the ticket list has gone.
 */
import { createCipheriv, createDecipheriv, createHmac, hash } from 'node:crypto';
import { findReceiptKey } from '../../db/keys.js';

/** @import {Scan} from '../../db/scans.js' */
/** @typedef {ReturnType<typeof createReceipts>} Receipts */
/** @typedef {Omit<Scan, 'version' | 'ticketId' | 'conflict'>} ScanFact */

/**
 * That someone held a door, as both then were.
 * @typedef {object} DoorFact
 * @property {import('../../db/sessions.js').Session} session
 * @property {import('../../db/users.js').Staff} staff
 * @property {number | null} grantedAt Any earlier revocation had ended by then.
 */

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Phones keep receipts through upgrades, so a field may only be added, and only at the end. */
const SCAN_FIELDS = /** @type {const} */ ([
  'id',
  'eventId',
  'sessionId',
  'checkpoint',
  'direction',
  'people',
  'userId',
  'deviceId',
  'deliveredBy',
  'code',
  'scannedAt',
  'recordedAt',
  'entriesKnown',
  'source',
  'mode',
  'isLive',
  'mayShowGuestName',
  'outcome',
  'serverOutcome',
  'verdict',
  'reason',
  'unconfirmed',
  'settledAt',
  'undoneAt',
  'undoneBy',
  'reentry',
]);

/** @type {WeakMap<object, Receipts>} */
const byDatabase = new WeakMap();

/** @param {import('../../db/connection.js').Database} db */
export async function receiptsOf(db) {
  if (!byDatabase.has(db))
    byDatabase.set(db, createReceipts(Buffer.from(await findReceiptKey(db), 'base64url')));
  return /** @type {Receipts} */ (byDatabase.get(db));
}

/** @param {Buffer} key */
function createReceipts(key) {
  const nonceKey = createHmac('sha256', key).update('nonces').digest('base64url');

  /**
   * The nonce follows from the text, so the same fact always has the same receipt. A repeated call then
   * gets the same reply, and a phone that polls sees no change.
   * @param {['scan' | 'door', ...unknown[]]} values
   */
  function seal(values) {
    const json = JSON.stringify(values);
    const nonce = hash('sha256', nonceKey + json, 'buffer').subarray(0, NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, key, nonce);
    return Buffer.concat([
      nonce,
      cipher.update(json),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64url');
  }

  /**
   * @param {'scan' | 'door'} kind
   * @param {string} [receipt]
   * @returns {any[] | null} Null unless this key sealed it, as that kind.
   */
  function open(kind, receipt) {
    if (!receipt) return null;
    try {
      const bytes = Buffer.from(receipt, 'base64url');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const json = Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
      const [sealedAs, ...values] = JSON.parse(json.toString());
      return sealedAs === kind ? values : null;
    } catch {
      return null;
    }
  }

  return {
    /**
     * @param {Scan} scan
     * @param {number} [at] The time of its entry.
     */
    sealScan: (scan, at = scan.scannedAt) =>
      seal(['scan', at, ...SCAN_FIELDS.map((field) => scan[field])]),

    /**
     * @param {string} receipt
     * @returns {{scan: ScanFact, at: number} | null}
     */
    openScan(receipt) {
      const [at, ...values] = open('scan', receipt) ?? [];
      const scan = Object.fromEntries(
        SCAN_FIELDS.map((field, place) => [field, values[place] ?? null]),
      );
      return at === undefined ? null : { scan: /** @type {ScanFact} */ (scan), at };
    },

    /**
     * The door's ticket types are left out, as every scan's row keeps a copy.
     * @param {import('../../db/access.js').StandingAccess} access
     */
    sealDoor(access) {
      const { sessionId, eventId, doorLabel, opensAt, closesAt, checkpoint, exit, reentry } =
        access;
      const { userId, orgId, email, displayName, invited, grantedAt } = access;
      return seal([
        'door',
        { id: sessionId, eventId, doorLabel, opensAt, closesAt, checkpoint, exit, reentry },
        { id: userId, orgId, email, displayName, invited },
        grantedAt,
      ]);
    },

    /**
     * @param {string} [receipt]
     * @returns {DoorFact | null}
     */
    openDoor(receipt) {
      const [session, staff, grantedAt] = open('door', receipt) ?? [];
      return session ? { session: { ...session, ref: null, admits: [] }, staff, grantedAt } : null;
    },
  };
}
