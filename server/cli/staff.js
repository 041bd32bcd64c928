import { text } from 'node:stream/consumers';
import { resolveOrg, resolveSession, resolveUser } from '../domain/events/lookUp.js';
import { assign, revoke } from '../domain/people/assignments.js';
import { hashPassword } from '../domain/people/passwords.js';
import { addStaff, checkNewStaff, checkPassword, setPassword } from '../domain/people/staff.js';
import { withDatabase } from './dataFolder.js';
import { eventOption } from './session.js';

const FROM_STDIN = 'read the password from standard input instead of asking';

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
    .argument('<email>', "the account's e-mail address")
    .option('--password-stdin', FROM_STDIN)
    .action(
      withDatabase(async (db, email, options) => {
        const user = await resolveUser(db, email, Date.now());
        await setPassword(db, user.id, await hashPassword(await readPassword(options)));
      }),
    );

  program
    .command('assign')
    .description('let someone scan at a door, or change their role there')
    .argument('<email>', "the account's e-mail address")
    .argument('<session>', "the door's name or id")
    .addOption(eventOption())
    .option('--lead', "they also see the door's totals")
    .action(
      withDatabase(async (db, email, door, { event, lead }) => {
        const pair = await resolvePair(db, email, door, event);
        await assign(db, { ...pair, isLead: lead }, Date.now());
      }),
    );

  program
    .command('revoke')
    .description("end someone's access to a door")
    .argument('<email>', "the account's e-mail address, or an invited volunteer's name")
    .argument('<session>', "the door's name or id")
    .addOption(eventOption())
    .action(
      withDatabase(async (db, email, door, { event }) => {
        const revoked = await revoke(db, await resolvePair(db, email, door, event), Date.now());
        if (!revoked) throw new Error(`${email} is not assigned to "${door}".`);
      }),
    );
}

/**
 * @param {import('../db/queries.js').Queries} db
 * @param {string} email
 * @param {string} door
 * @param {string} [event]
 */
async function resolvePair(db, email, door, event) {
  const user = await resolveUser(db, email, Date.now());
  const session = await resolveSession(db, door, { orgId: user.orgId, event });
  return { userId: user.id, sessionId: session.id };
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
