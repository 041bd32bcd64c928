import { readFileSync } from 'node:fs';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';

/**
 * Reads a certificate and its key, and checks that they belong together.
 * @param {string} certFile
 * @param {string} keyFile
 * @returns {import('./authority.js').Pair}
 */
export function readCertificate(certFile, keyFile) {
  try {
    const pair = { cert: readFileSync(certFile, 'utf8'), key: readFileSync(keyFile, 'utf8') };
    if (!new X509Certificate(pair.cert).checkPrivateKey(createPrivateKey(pair.key))) {
      throw new Error("the key is another certificate's");
    }
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new Error(
      `Cannot use ${certFile} and ${keyFile} as a PEM certificate and its key (${/** @type {Error} */ (error).message}).`,
      { cause: error },
    );
  }
}
