import { X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeAuthority, makeServerCertificate, nameOf } from './authority.js';

/** @import {Pair} from './authority.js' */
/**
 * @typedef {object} Kept
 * @property {string} root Absent from the file of version 0.2.0, whose `authority` was the root.
 * @property {Pair} authority
 * @property {Pair} server
 * @property {string[]} addresses
 * @property {string} [unsafeRoot] The name of such an old root, which phones should remove.
 */

const FILE = 'local-certificates.json';
const RENEW_BEFORE = 14 * 24 * 60 * 60 * 1000;
const ADDRESSES_KEPT = 32;

/**
 * The data folder's own authority, and a certificate from it for these addresses. Each is made
 * again only when it must be, since every phone that has accepted the old one is asked again.
 * @param {string} dir
 * @param {string[]} addresses
 * @param {number} now
 * @returns {Promise<Kept>}
 */
export async function localCertificate(dir, addresses, now) {
  const file = join(dir, FILE);
  const kept = existsSync(file) ? read(file) : null;
  // A laptop's clock that has fallen back is no reason to make every phone trust a new authority.
  const { root, authority } =
    kept?.root && !endsSoon(kept.authority, now) ? kept : await makeAuthority(now);
  const isCovered = addresses.every((address) => kept?.addresses.includes(address));
  if (authority === kept?.authority && isCovered && isCurrent(kept.server, now)) return kept;

  const all = [...new Set([...addresses, ...(kept?.addresses.slice(0, ADDRESSES_KEPT) ?? [])])];
  const names = all.map((value) => /** @type {const} */ ({ type: 'ip', value }));
  const server = await makeServerCertificate(authority, names, now);
  const unsafeRoot = kept && !kept.root ? nameOf(kept.authority.cert) : kept?.unsafeRoot;
  const next = { root, authority, server, addresses: all, ...(unsafeRoot && { unsafeRoot }) };
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  writeFileSync(`${file}.new`, JSON.stringify(next), { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
  return next;
}

/** @param {string} root */
export const fingerprintOf = (root) => new X509Certificate(root).fingerprint256;

/**
 * @param {string} dir
 * @returns {string | null} The fingerprint of the folder's authority, if it has one yet.
 */
export function storedFingerprint(dir) {
  const file = join(dir, FILE);
  const root = existsSync(file) ? read(file).root : null;
  return root ? fingerprintOf(root) : null;
}

/**
 * @param {string} file
 * @returns {Kept}
 */
function read(file) {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (cause) {
    const advice = 'Delete it to make a new certificate, which phones must then trust again.';
    throw new Error(`Cannot read ${file}. ${advice}`, { cause });
  }
}

/**
 * @param {Pair} pair
 * @param {number} now
 */
const endsSoon = ({ cert }, now) =>
  Date.parse(new X509Certificate(cert).validTo) - now < RENEW_BEFORE;

/**
 * @param {Pair} pair
 * @param {number} now
 */
const isCurrent = (pair, now) =>
  Date.parse(new X509Certificate(pair.cert).validFrom) <= now && !endsSoon(pair, now);
