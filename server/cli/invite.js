import { open, rm } from 'node:fs/promises';
import { InvalidArgumentError, Option } from 'commander';
import { isLoopback } from '../../rules/loopback.js';
import { resolveSession } from '../domain/events/lookUp.js';
import { cancelInvitations, invite } from '../domain/people/invitations.js';
import { count as countOf } from '../ticketFiles/wording.js';
import { withDatabase } from './dataFolder.js';
import { eventOption } from './session.js';

/** @param {import('commander').Command} program */
export function addInviteCommand(program) {
  program
    .command('invite')
    .description('print links that each sign one volunteer in at a door, with no password')
    .argument('<session>', "the door's name or id")
    .addOption(eventOption())
    .option('--url <address>', 'where phones reach the server', parseAddress)
    .option('--count <number>', 'how many; by default, one', Number)
    .option('--lead', "they also see the door's totals")
    .option('--sheet <file>', 'also write a page of QR codes to print, as a new HTML file')
    .addOption(
      new Option('--cancel', "instead, end the door's invitations that are not yet used").conflicts(
        ['url', 'count', 'lead', 'sheet'],
      ),
    )
    .action(withDatabase(inviteVolunteers));
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} name
 * @param {{event?: string, url?: string, count?: number, lead?: boolean, sheet?: string, cancel?: boolean}} options
 */
async function inviteVolunteers(db, name, { event, url, count, lead: isLead, sheet, cancel }) {
  const session = await resolveSession(db, name, { event });
  if (cancel) {
    return console.log(`Ended ${countOf(await cancelInvitations(db, session.id), 'invitation')}.`);
  }
  if (!url) throw new Error('Give --url, the address at which phones reach the server.');

  async function printLinks() {
    const secrets = await invite(db, { sessionId: session.id, count, isLead }, Date.now());
    const links = secrets.map((secret) => `${url}/#invite=${secret}`);
    console.log(links.join('\n'));
    return links;
  }
  if (sheet === undefined) return void (await printLinks());
  const { invitationSheet } = await import('../pages/invitationSheet.js');
  await writeNewFile(sheet, async () => invitationSheet(session, await printLinks(), { isLead }));
}

/**
 * Makes the file before its text, so that a bad name leaves no invitations behind.
 * @param {string} name
 * @param {() => Promise<string>} makeText
 */
async function writeNewFile(name, makeText) {
  const file = await open(name, 'wx', 0o600).catch((error) => {
    const reason =
      error.code === 'EEXIST' ? 'it already exists' : 'its folder is missing or not writable';
    throw new Error(`Cannot write ${name}: ${reason}.`, { cause: error });
  });
  try {
    await file.writeFile(await makeText());
  } catch (error) {
    await rm(name);
    throw error;
  } finally {
    await file.close();
  }
}

/** @param {string} text */
function parseAddress(text) {
  const address = text.includes('://') ? text : `https://${text}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || url.href !== `${url.origin}/`) {
    throw new InvalidArgumentError(
      "Give the server's address alone, as in https://doors.example.org:8443.",
    );
  }
  if (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url.hostname)))
    return url.origin;
  throw new InvalidArgumentError('Phones connect only over https://.');
}
