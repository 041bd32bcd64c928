/**
 * A certificate authority that can vouch for private addresses and nothing else. Android ignores
 * the constraints of a root, so the root signs one constrained intermediate and its key is dropped.
 */
import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { PRIVATE_RANGES } from '../../rules/privateAddress.js';

/** @typedef {{cert: string, key: string}} Pair In PEM. */

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY = 24 * 60 * 60 * 1000;
const AUTHORITY_DAYS = 10 * 365;
/** Apple's devices refuse a server certificate that lasts much longer. */
const SERVER_DAYS = 365;
/** Certificates start in the past, since with no internet a phone's clock may be behind. */
const BACKDATED_DAYS = 30;

/** A kind of name that has no constraint is allowed, so host names get one that none can meet. */
function nameConstraints() {
  const names = [...PRIVATE_RANGES.map((iPAddress) => ({ iPAddress })), { dNSName: 'invalid' }];
  const permittedSubtrees = new asn.GeneralSubtrees(
    names.map((name) => new asn.GeneralSubtree({ base: new asn.GeneralName(name) })),
  );
  const value = AsnConvert.serialize(new asn.NameConstraints({ permittedSubtrees }));
  return new x509.Extension(asn.id_ce_nameConstraints, true, value);
}

/**
 * @param {{subject: string, days: number, extensions: x509.Extension[], now: number}} fields
 * @param {Pair} [authority] Without one, the certificate signs itself.
 * @returns {Promise<Pair>}
 */
async function issue({ subject, days, extensions, now }, authority) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
  const issuer = authority && new x509.X509Certificate(authority.cert);
  const cert = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subjectName ?? subject,
    notBefore: new Date(now - BACKDATED_DAYS * DAY),
    notAfter: new Date(now + days * DAY),
    publicKey,
    signingKey: authority ? await signingKeyOf(authority) : privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      await x509.SubjectKeyIdentifierExtension.create(publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer?.publicKey ?? publicKey),
    ],
  });
  const key = KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { cert: cert.toString('pem'), key: String(key) };
}

/** @param {Pair} pair */
function signingKeyOf({ key }) {
  const bytes = createPrivateKey(key).export({ type: 'pkcs8', format: 'der' });
  return crypto.subtle.importKey('pkcs8', bytes, ALGORITHM, false, ['sign']);
}

/**
 * @param {number} now
 * @returns {Promise<{root: string, authority: Pair}>} `root` is the certificate that phones trust.
 */
export async function makeAuthority(now) {
  const name = `CN=Check-in scanner ${randomBytes(3).toString('hex')}`;
  /** @type {(subject: string, depth: number) => Parameters<typeof issue>[0]} */
  const fields = (subject, depth) => ({
    subject,
    days: AUTHORITY_DAYS,
    now,
    extensions: [
      new x509.BasicConstraintsExtension(true, depth, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      nameConstraints(),
    ],
  });
  const root = await issue(fields(name, 1));
  return { root: root.cert, authority: await issue(fields(`${name} private addresses`, 0), root) };
}

/** @param {string} cert */
export const nameOf = (cert) => new x509.X509Certificate(cert).subjectName.getField('CN')[0];

/**
 * @param {Pair} authority
 * @param {x509.JsonGeneralName[]} names
 * @param {number} now
 * @returns {Promise<Pair>} Its `cert` is the chain that a server sends.
 */
export async function makeServerCertificate(authority, names, now) {
  const extensions = [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
    new x509.SubjectAlternativeNameExtension(names),
  ];
  const fields = { subject: 'CN=Check-in server', days: SERVER_DAYS, now, extensions };
  const { cert, key } = await issue(fields, authority);
  return { cert: `${cert}\n${authority.cert}`, key };
}
