import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { InvalidArgumentError, Option } from 'commander';
import { isLoopback } from '../../rules/loopback.js';
import { withDatabase } from './dataFolder.js';

export const portOption = () =>
  new Option('--port <port>', '0 picks a free one').default(8080).argParser((text) => {
    if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  });

/** @param {import('commander').Command} program */
export function addServeCommand(program) {
  program
    .command('serve')
    .description('serve the API, the live check-ins and the browser app')
    .option('--host <host>', 'the address to listen on; any but loopback needs TLS', '127.0.0.1')
    .addOption(portOption())
    .option('--tls-cert <file>', 'the certificate and its chain, in PEM')
    .option('--tls-key <file>', "the certificate's private key, in PEM")
    .addOption(
      new Option('--behind-proxy', 'a proxy on this machine does the TLS').conflicts([
        'tlsCert',
        'tlsKey',
      ]),
    )
    .action(async ({ host, port, tlsCert, tlsKey, behindProxy }, command) => {
      const tls = tlsCert || tlsKey ? readCertificate(tlsCert, tlsKey) : undefined;
      requireEncryption({ host, hasTls: Boolean(tls), behindProxy });
      // Loaded here, since the other commands start faster without it.
      const { serveUntilStopped } = await import('../http/listen.js');
      const address = { host: host.replace(/^\[(.*)\]$/, '$1'), port };
      await withDatabase((db) => serveUntilStopped({ db, ...address, tls, behindProxy }), {
        create: true,
      })(command);
    });
}

/**
 * A proxy on another machine is no exception: its hop to this one would be readable.
 * @param {{host: string, hasTls: boolean, behindProxy?: boolean}} options
 */
export function requireEncryption({ host, hasTls, behindProxy }) {
  if (hasTls || isLoopback(host)) return;
  const remedy = behindProxy
    ? 'Leave --host out and run the proxy on this machine, or use --tls-cert and --tls-key instead.'
    : 'Add --tls-cert and --tls-key, or leave --host out and use --behind-proxy.';
  throw new Error(`Plain HTTP is for loopback only, and "${host}" is not loopback. ${remedy}`);
}

/**
 * @param {string} [certFile]
 * @param {string} [keyFile]
 */
function readCertificate(certFile, keyFile) {
  if (!certFile || !keyFile) throw new Error('Give --tls-cert and --tls-key together.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    if (tls.cert.length === 0 || tls.key.length === 0) throw new Error('a file is empty');
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new Error(
      `Cannot use ${certFile} and ${keyFile} as a PEM certificate and its key (${/** @type {Error} */ (error).message}).`,
      { cause: error },
    );
  }
}
