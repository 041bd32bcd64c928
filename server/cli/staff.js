import { text } from 'node:stream/consumers';
import { assign, revoke } from '../db/assignments.js';
import { addUser, findUser, setPassword } from '../db/users.js';
import { hashPassword, PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '../domain/passwords.js';
import { withDatabase } from './dataFolder.js';
import { parseLabel } from './label.js';
import { resolveOrg, resolveSession, resolveUser } from './resolve.js';

/** What a browser's e-mail field accepts, so that every account can be typed at sign-in. */
const EMAIL = /^(?=.{1,254}$)[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d]([a-z\d.-]*[a-z\d])?$/i;
const FROM_STDIN = 'read the password from standard input instead of asking';

/** @param {import('commander').Command} program */
export function addStaffCommands(program) {
  const staff = program.command('staff').description('the people who scan');

  staff
    .command('add')
    .description('add an account, and print its id')
    .argument('<org>', "the organization's name or id")
    .argument('<email>', 'what they sign in with')
    .requiredOption('--name <name>', 'their name, as the export of scans shows it', parseLabel)
    .option('--password-stdin', FROM_STDIN)
    .action(
      withDatabase(async (db, org, email, options) => {
        const orgId = (await resolveOrg(db, org)).id;
        if (!EMAIL.test(email.trim())) throw new Error(`"${email}" is not an e-mail address.`);
        if (await findUser(db, email)) throw new Error(`${email} already has an account.`);
        const passwordHash = await hashPassword(await readPassword(options));
        console.log(await addUser(db, { orgId, email, displayName: options.name, passwordHash }));
      }),
    );

  staff
    .command('password')
    .description('set a new password, which signs the account out everywhere')
    .argument('<email>', "the account's e-mail address")
    .option('--password-stdin', FROM_STDIN)
    .action(
      withDatabase(async (db, email, options) => {
        const user = await resolveUser(db, email);
        await setPassword(db, user.id, await hashPassword(await readPassword(options)));
      }),
    );

  program
    .command('assign')
    .description('let someone scan at a door, or change their role there')
    .argument('<email>', "the account's e-mail address")
    .argument('<session>', "the door's name or id")
    .option('--lead', "they also see the door's totals")
    .action(
      withDatabase(async (db, email, door, { lead }) => {
        await assign(db, { ...(await resolvePair(db, email, door)), isLead: lead }, Date.now());
      }),
    );

  program
    .command('revoke')
    .description("end someone's access to a door")
    .argument('<email>', "the account's e-mail address")
    .argument('<session>', "the door's name or id")
    .action(
      withDatabase(async (db, email, door) => {
        const revoked = await revoke(db, await resolvePair(db, email, door), Date.now());
        if (!revoked) throw new Error(`${email} is not assigned to "${door}".`);
      }),
    );
}

/**
 * @param {import('../db/queries.js').Queries} db
 * @param {string} email
 * @param {string} door
 */
async function resolvePair(db, email, door) {
  const user = await resolveUser(db, email);
  return { userId: user.id, sessionId: (await resolveSession(db, door, user.orgId)).id };
}

/** @param {{passwordStdin?: boolean}} options */
async function readPassword({ passwordStdin }) {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : await askForPassword();
  const fits = password.length >= PASSWORD_MIN_LENGTH && password.length <= PASSWORD_MAX_LENGTH;
  if (fits && !/\p{Cc}/u.test(password)) return password;
  throw new Error(
    `A password is ${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters on one line.`,
  );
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
