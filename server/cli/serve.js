import { InvalidArgumentError, Option } from 'commander';
import { isLoopback } from '../../rules/loopback.js';
import { readCertificate } from '../tls/certificateFiles.js';
import { dataFolder, withDatabase } from './dataFolder.js';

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
    .addOption(
      new Option('--local', 'HTTPS on the local network, with a certificate of its own').conflicts([
        'tlsCert',
        'tlsKey',
        'behindProxy',
      ]),
    )
    .action(async (options, command) => {
      const network = options.local ? await onLocalNetwork(command) : onGivenAddress(options);
      // Loaded here, since the other commands start faster without it.
      const { serveUntilStopped } = await import('../http/listen.js');
      await withDatabase((db) => serveUntilStopped({ db, port: options.port, ...network }), {
        create: true,
      })(command);
    });
}

/** @param {import('commander').Command} command */
async function onLocalNetwork(command) {
  const { localNetwork } = await import('./localNetwork.js');
  const isHostGiven = command.getOptionValueSource('host') !== 'default';
  return localNetwork(dataFolder(command), isHostGiven ? command.opts().host : undefined);
}

/** @param {{host: string, tlsCert?: string, tlsKey?: string, behindProxy?: boolean}} options */
function onGivenAddress({ host, tlsCert, tlsKey, behindProxy }) {
  if (!tlsCert !== !tlsKey) throw new Error('Give --tls-cert and --tls-key together.');
  const certificate = tlsCert && tlsKey ? () => readCertificate(tlsCert, tlsKey) : undefined;
  requireEncryption({ host, hasTls: Boolean(certificate?.()), behindProxy });
  return { host: host.replace(/^\[(.*)\]$/, '$1'), certificate, behindProxy };
}

/**
 * A proxy on another machine is no exception: its hop to this one would be readable.
 * @param {{host: string, hasTls: boolean, behindProxy?: boolean}} options
 */
export function requireEncryption({ host, hasTls, behindProxy }) {
  if (hasTls || isLoopback(host)) return;
  const remedy = behindProxy
    ? 'Leave --host out and run the proxy on this machine, or use --tls-cert and --tls-key instead.'
    : 'Add --tls-cert and --tls-key, or leave --host out and use --behind-proxy or --local.';
  throw new Error(`Plain HTTP is for loopback only, and "${host}" is not loopback. ${remedy}`);
}
