import { text } from 'node:stream/consumers';
import { deleteAccount } from '../domain/erasure/erasures.js';
import {
  resolveNewAssignment,
  resolveOrg,
  resolveAssignment,
  resolveUser,
} from '../domain/events/lookUp.js';
import {
  assign,
  assignAllEvents,
  doorsLeftTo,
  revoke,
  shutOut,
} from '../domain/people/assignments.js';
import { hashPassword } from '../domain/people/passwords.js';
import { addStaff, checkNewStaff, checkPassword, setPassword } from '../domain/people/staff.js';
import { withDatabase } from './dataFolder.js';
import { eventOption } from './session.js';
import { print } from './terminal.js';

/** @import {Database} from '../db/connection.js' */

const FROM_STDIN = 'read the password from standard input instead of asking';
const PERSON = "the account's name, e-mail address or id";

/** @param {import('commander').Command} program */
export function addStaffCommands(program) {
  const staff = program.command('staff').description('the people who scan');

  staff
    .command('add')
    .description('add an account, and print its id')
    .argument('<org>', "the organization's name or id")
    .argument('<email>', 'what they sign in with')
    .requiredOption('--name <name>', 'their name, as the export of scans shows it')
    .option('--password-stdin', FROM_STDIN)
    .action(
      withDatabase(async (db, org, email, options) => {
        const account = { orgId: (await resolveOrg(db, org)).id, email, displayName: options.name };
        await checkNewStaff(db, account);
        const passwordHash = await hashPassword(await readPassword(options));
        console.log(await addStaff(db, { ...account, passwordHash }));
      }),
    );

  staff
    .command('password')
    .description('set a new password, which signs the account out everywhere')
    .argument('<person>', PERSON)
    .option('--password-stdin', FROM_STDIN)
    .action(
      withDatabase(async (db, person, options) => {
        const user = await resolveUser(db, person, Date.now());
        await setPassword(db, user.id, await hashPassword(await readPassword(options)));
      }),
    );

  staff
    .command('delete')
    .description('delete an account, and take its name off its scans')
    .argument('<person>', PERSON)
    .option('--yes', 'confirm it, since it cannot be undone')
    .action(withDatabase(deleteStaff, { erases: 'account' }));

  program
    .command('assign')
    .description('let someone scan at a door, or change their role there')
    .argument('<person>', PERSON)
    .argument('[session]', "the door's name or id")
    .addOption(eventOption())
    .option('--all-events', 'instead, every present and future door of their organization')
    .option('--lead', "they also see the door's totals")
    .action(
      withDatabase(async (db, person, door, { event, lead, allEvents }) => {
        if (allEvents ? (door ?? event) !== undefined : door === undefined) {
          throw new Error('Either name a door, or give --all-events.');
        }
        if (allEvents) {
          const { id } = await resolveUser(db, person, Date.now());
          return assignAllEvents(db, { userId: id, isLead: lead }, Date.now());
        }
        const { user, sessionId } = await resolveNewAssignment(
          db,
          { person, door, event },
          Date.now(),
        );
        await assign(db, { userId: user.id, sessionId, isLead: lead }, Date.now());
      }),
    );

  program
    .command('revoke')
    .description("end someone's access to one door, or all their access and every sign-in")
    .argument('<person>', PERSON)
    .argument('[session]', "the door's name or id")
    .addOption(eventOption())
    .action(
      withDatabase((db, person, door, { event }) =>
        door === undefined ? revokeAll(db, person, event) : revokeDoor(db, { person, door, event }),
      ),
    );
}

/** @param {import('../db/users.js').Staff} user */
const nameOf = ({ displayName, email }) => `${displayName} <${email}>`;

/**
 * @param {Database} db
 * @param {string} person
 * @param {string} [event]
 */
async function revokeAll(db, person, event) {
  if (event !== undefined) {
    throw new Error(
      '--event says which door is meant. Name the door, or leave both out to end every door.',
    );
  }
  const user = await resolveUser(db, person, Date.now());
  await shutOut(db, user.id, Date.now());
  print(`${nameOf(user)} is signed out on every phone, and has no door.`);
}

/**
 * @param {Database} db
 * @param {{person: string, door: string, event?: string}} names
 */
async function revokeDoor(db, names) {
  const now = Date.now();
  const { user, sessionId } = await resolveAssignment(db, names, now);
  if (!(await revoke(db, { userId: user.id, sessionId }, now))) {
    throw new Error(`${names.person} is not assigned to "${names.door}".`);
  }
  const doors = await doorsLeftTo(db, user.id, now);
  const lines = doors.map(({ doorLabel, eventName }) => `  ${doorLabel} (${eventName})`);
  print(
    [
      `${nameOf(user)} stays signed in, and ${doors.length > 0 ? 'can still scan at:' : 'has no other door.'}`,
      ...lines,
      `For a lost phone, end every door and sign-in: checkin revoke ${user.id}`,
    ].join('\n'),
  );
}

/**
 * @param {Database} db
 * @param {string} person
 * @param {{yes?: boolean}} options
 */
async function deleteStaff(db, person, { yes }) {
  const user = await resolveUser(db, person);
  if (!yes) {
    throw new Error(
      `This deletes ${nameOf(user)} and takes the name off their scans, for good. To go on, add --yes.`,
    );
  }
  await deleteAccount(db, user.id);
  print(`Deleted ${nameOf(user)}. Their guests stay checked in.`);
}

/** @param {{passwordStdin?: boolean}} options */
async function readPassword({ passwordStdin }) {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : await askForPassword();
  return checkPassword(password);
}

async function askForPassword() {
  if (!process.stdin.isTTY) {
    throw new Error('There is no terminal to ask for the password on. Use --password-stdin.');
  }
  const { default: prompt } = await import('@inquirer/password');
  // On stderr, since stdout is for the new id alone.
  const ask = (/** @type {string} */ message) =>
    prompt({ message, mask: true }, { output: process.stderr });
  const password = await ask('Password:');
  if (password !== (await ask('The same again:'))) throw new Error('The two passwords differ.');
  return password;
}
