import { InvalidArgumentError, Option } from 'commander';
import { isSecure } from '../../rules/loopback.js';
import { trustPageOf } from '../../rules/privateAddress.js';
import { resolveEvent, resolveOrg, resolveSession } from '../domain/events/lookUp.js';
import { inviteOrganizer } from '../domain/events/organizers.js';
import {
  cancelInvitations,
  invitationLink,
  invite,
  inviteToAllEvents,
  openDoorsOf,
} from '../domain/people/invitations.js';
import { count as countOf } from '../wording.js';
import { dataFolder, withDatabase } from './dataFolder.js';
import { writeNewFile } from './outputFile.js';
import { eventOption } from './session.js';
import { warn } from './terminal.js';

const EITHER =
  'Either name one or more doors, or give --event with --all-doors, or give --all-events.';

/** @param {import('commander').Command} program */
export function addInviteCommand(program) {
  program
    .command('invite')
    .description('print links that each sign one volunteer in at some doors, with no password')
    .argument('[session...]', "each door's name or id")
    .addOption(eventOption())
    .option('--all-doors', 'every door of that event that has not closed')
    .addOption(
      new Option('--all-events', 'every present and future door of the organization').conflicts([
        'event',
        'allDoors',
      ]),
    )
    .addOption(
      new Option(
        '--organizer',
        "instead, one link to the organizer's page; it also replaces a forgotten password",
      ).conflicts([
        'event',
        'allDoors',
        'allEvents',
        'count',
        'lead',
        'sheet',
        'language',
        'cancel',
      ]),
    )
    .option('--org <org>', "the organization's name or id, where there are several")
    .option('--url <address>', 'where phones reach the server', parseAddress)
    .option('--count <number>', 'how many; by default, one', Number)
    .option('--lead', "they also see the door's totals")
    .option('--sheet <file>', 'also write a page of QR codes to print, as a new HTML file')
    .option('--language <tag>', 'of the sheet, such as de or pt-BR')
    .addOption(
      new Option('--cancel', "instead, end the doors' invitations that are not yet used").conflicts(
        ['url', 'count', 'lead', 'sheet', 'language'],
      ),
    )
    .action(
      withDatabase((db, names, options, command) =>
        options.organizer
          ? printOrganizerLink(db, names, options)
          : inviteVolunteers(db, names, options, command),
      ),
    );
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string[]} names
 * @param {{org?: string, url?: string}} options
 */
async function printOrganizerLink(db, names, { org, url }) {
  if (names.length > 0) throw new Error('An organizer has every door, so name none.');
  if (!url) throw new Error('Give --url, the address at which the organizer reaches the server.');
  const { id } = await resolveOrg(db, org);
  console.log(url + (await inviteOrganizer(db, { orgId: id }, Date.now())));
}

/** @typedef {{event?: string, allDoors?: boolean, allEvents?: boolean, org?: string}} Scope */

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string[]} names
 * @param {Scope} scope
 */
async function resolveDoors(db, names, { event: eventName, allDoors }) {
  if (!allDoors && names.length > 0) {
    return Promise.all(names.map((name) => resolveSession(db, name, { event: eventName })));
  }
  if (!allDoors || names.length > 0 || eventName === undefined) {
    throw new Error(EITHER);
  }
  const event = await resolveEvent(db, eventName);
  return (await openDoorsOf(db, event.id, Date.now())).map((session) => ({ ...session, event }));
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string[]} names
 * @param {Scope & {url?: string, count?: number, lead?: boolean, sheet?: string, language?: string, cancel?: boolean}} options
 * @param {import('commander').Command} command
 */
async function inviteVolunteers(db, names, options, command) {
  const { url, count, lead: isLead, sheet, language, cancel } = options;
  if (options.allEvents ? names.length > 0 : options.org !== undefined) throw new Error(EITHER);
  const org = options.allEvents ? await resolveOrg(db, options.org) : null;
  const doors = org ? [] : await resolveDoors(db, names, options);
  const sessionIds = doors.map(({ id }) => id);
  if (cancel) {
    let ended = 0;
    for (const to of org ? [{ orgId: org.id }] : sessionIds)
      ended += await cancelInvitations(db, to);
    return console.log(`Ended ${countOf(ended, 'invitation')}.`);
  }
  if (!url) throw new Error('Give --url, the address at which phones reach the server.');

  const [address, trustPage] = [url, trustPageOf(url)];
  async function printLinks() {
    const secrets = await (org
      ? inviteToAllEvents(db, { orgId: org.id, count, isLead }, Date.now())
      : invite(db, { sessionIds, count, isLead }, Date.now()));
    const links = secrets.map((secret) => invitationLink(address, secret));
    console.log(links.join('\n'));
    if (trustPage) warn(`Before its invitation, each phone opens ${trustPage} once.`);
    return links;
  }
  if (sheet === undefined) return void (await printLinks());
  const words = (await import('../pages/languages.js')).wordsToPrint(language);
  const { invitationSheet } = await import('../pages/invitationSheet.js');
  const { storedFingerprint } = await import('../tls/localCertificate.js');
  const trust = trustPage
    ? { url: trustPage, fingerprint: storedFingerprint(dataFolder(command)) }
    : null;
  await writeNewFile(sheet, async () =>
    invitationSheet(org ?? doors, await printLinks(), { isLead, trust }, words),
  );
}

/** @param {string} text */
export function parseAddress(text) {
  const address = text.includes('://') ? text : `https://${text}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || url.href !== `${url.origin}/`) {
    throw new InvalidArgumentError(
      "Give the server's address alone, as in https://doors.example.org:8443.",
    );
  }
  if (isSecure(url)) return url.origin;
  throw new InvalidArgumentError('Phones connect only over https://.');
}
