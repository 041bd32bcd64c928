import { X509Certificate } from 'node:crypto';
import { InvalidArgumentError, Option } from 'commander';
import { isLoopback } from '../../rules/loopback.js';
import { inviteOrganizer, PAGE_PATH } from '../domain/events/organizers.js';
import { hasOrgs } from '../domain/events/orgs.js';
import { log } from '../http/log.js';
import { readCertificate } from '../tls/certificateFiles.js';
import { dataFolder, withDatabase } from './dataFolder.js';
import { parseAddress } from './invite.js';

export const portOption = () =>
  new Option('--port <port>', '0 picks a free one').default(8080).argParser((text) => {
    if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  });

/** @param {import('commander').Command} program */
export function addServeCommand(program) {
  program
    .command('serve')
    .description("serve the organizer's page, the API, the live check-ins and the browser app")
    .option(
      '--host <host>',
      'the address to listen on; any but loopback needs TLS or --behind-proxy',
      '127.0.0.1',
    )
    .addOption(portOption().env('PORT'))
    .addOption(
      new Option('--url <address>', "where phones reach the server, such as a proxy's address")
        .env('CHECKIN_URL')
        .argParser(parseAddress),
    )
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
        const firstLink = (await hasOrgs(db))
          ? null
          : await inviteOrganizer(db, { orgId: null }, Date.now());
        const stopFollowing = followPlatforms(db, { log });
        const signal = await serveUntilStopped({
          db,
          port: options.port,
          ...network,
          ...addresses(network, options.url, firstLink),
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
    `There is no data there yet, so nobody can sign in. If yours is elsewhere, stop and name it with ${option}. Otherwise begin with the link that is printed below.`,
  ];
}

/**
 * Where phones reach the server, for the page's invitations and for what is printed at the start.
 * @param {Network} network
 * @param {string | undefined} given
 * @param {string | null} firstLink
 */
function addresses({ publicHost, fingerprint, greeting }, given, firstLink) {
  let port = '';
  function known() {
    const host = publicHost();
    return host && new URL(`https://${host}:${port || 443}`).origin;
  }
  return {
    doors: { given, known, fingerprint },
    /** @param {string} url */
    greeting(url) {
      port = new URL(url).port;
      const address = given ?? known() ?? url.replace(/\/\/(0\.0\.0\.0|\[::\])/, '//localhost');
      return [
        greeting ? `${greeting(url)}\n` : `The doors:         ${address}`,
        `Organizer's page:  ${address}${PAGE_PATH}`,
        ...(firstLink ? ['', 'To begin, open this link. It works once:', address + firstLink] : []),
      ].join('\n');
    },
  };
}

/**
 * @typedef {Omit<import('../http/listen.js').Listening, 'port'> &
 *   {publicHost: () => string | undefined, fingerprint?: () => string | null}} Network
 */

/**
 * @param {import('commander').Command} command
 * @returns {Promise<Network>}
 */
async function onLocalNetwork(command) {
  const { localNetwork } = await import('./localNetwork.js');
  const { storedFingerprint } = await import('../tls/localCertificate.js');
  const { privateAddresses } = await import('../tls/privateAddresses.js');
  const dir = dataFolder(command);
  const host = command.getOptionValueSource('host') === 'default' ? undefined : command.opts().host;
  return {
    ...(await localNetwork(dir, host)),
    publicHost: () => host ?? privateAddresses()[0]?.address,
    fingerprint: () => storedFingerprint(dir),
  };
}

/** @param {{host: string, tlsCert?: string, tlsKey?: string, behindProxy?: boolean}} options */
function onGivenAddress({ host, tlsCert, tlsKey, behindProxy }) {
  if (!tlsCert !== !tlsKey) throw new Error('Give --tls-cert and --tls-key together.');
  const certificate = tlsCert && tlsKey ? () => readCertificate(tlsCert, tlsKey) : undefined;
  requireEncryption({ host, hasTls: Boolean(certificate?.()), behindProxy });
  const isProxyRemote = behindProxy && !isLoopback(host);
  const names = certificate && new X509Certificate(certificate().cert).subjectAltName;
  const publicHost = () => (isLoopback(host) ? undefined : /DNS:([\w.-]+)/.exec(names ?? '')?.[1]);
  return {
    host: host.replace(/^\[(.*)\]$/, '$1'),
    certificate,
    behindProxy,
    isProxyRemote,
    publicHost,
  };
}

/** @param {{host: string, hasTls: boolean, behindProxy?: boolean}} options */
export function requireEncryption({ host, hasTls, behindProxy }) {
  if (hasTls || behindProxy || isLoopback(host)) return;
  throw new Error(
    `Plain HTTP is for loopback only, and "${host}" is not loopback. ` +
      'Add --tls-cert and --tls-key, or --behind-proxy where a proxy does the TLS, or use --local.',
  );
}
