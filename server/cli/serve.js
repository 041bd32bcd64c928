import { InvalidArgumentError, Option } from 'commander';
import { isLoopback } from '../../rules/loopback.js';
import { hasOrgs } from '../domain/events/orgs.js';
import { log } from '../http/log.js';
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
    .option(
      '--host <host>',
      'the address to listen on; any but loopback needs TLS or --behind-proxy',
      '127.0.0.1',
    )
    .addOption(portOption().env('PORT'))
    .option('--tls-cert <file>', 'the certificate and its chain, in PEM')
    .option('--tls-key <file>', "the certificate's private key, in PEM")
    .addOption(
      new Option(
        '--behind-proxy',
        "a proxy does the TLS, on this machine or on the host's own network",
      ).conflicts(['tlsCert', 'tlsKey']),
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
      // Loaded here, since the other commands start faster without them.
      const { serveUntilStopped } = await import('../http/listen.js');
      const { followPlatforms } = await import('../platforms/loop.js');
      async function serve(/** @type {import('../db/connection.js').Database} */ db) {
        const start = await describeStart(db, command);
        const onListening = () => start.forEach(log);
        const stopFollowing = followPlatforms(db, { log });
        const signal = await serveUntilStopped({
          db,
          port: options.port,
          ...network,
          onListening,
        }).finally(stopFollowing);
        log(`Stopped by ${signal}.`);
      }
      await withDatabase(serve, { create: true })(command);
    });
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {import('commander').Command} command
 */
async function describeStart(db, command) {
  const [place, option] = command.optsWithGlobals().database
    ? ['PostgreSQL', '--database or CHECKIN_DATABASE_URL']
    : [dataFolder(command), '--data or CHECKIN_DATA'];
  const started = `Started checkin ${command.parent?.version()}, with its data in ${place}.`;
  if (await hasOrgs(db)) return [started];
  return [
    started,
    `There is no data there yet, so nobody can sign in. If yours is elsewhere, stop and name it with ${option}. Otherwise begin with "checkin org add".`,
  ];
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
  const isProxyRemote = behindProxy && !isLoopback(host);
  return { host: host.replace(/^\[(.*)\]$/, '$1'), certificate, behindProxy, isProxyRemote };
}

/** @param {{host: string, hasTls: boolean, behindProxy?: boolean}} options */
export function requireEncryption({ host, hasTls, behindProxy }) {
  if (hasTls || behindProxy || isLoopback(host)) return;
  throw new Error(
    `Plain HTTP is for loopback only, and "${host}" is not loopback. ` +
      'Add --tls-cert and --tls-key, or --behind-proxy where a proxy does the TLS, or use --local.',
  );
}
