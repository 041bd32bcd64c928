import { resolveOrg } from '../domain/events/lookUp.js';
import { addKey, revokeKey } from '../domain/people/keys.js';
import { withDatabase } from './dataFolder.js';

/** @param {import('commander').Command} program */
export function addKeyCommands(program) {
  const group = program.command('key').description('keys to the organizer API');

  group
    .command('add')
    .description("make a key to an organization's records, and print it this once")
    .argument('<org>', "the organization's name or id")
    .option('--name <name>', 'what "checkin list" calls it')
    .action(
      withDatabase(async (db, org, { name }) => {
        const orgId = (await resolveOrg(db, org)).id;
        console.log(await addKey(db, { orgId, label: name }, Date.now()));
      }),
    );

  group
    .command('revoke')
    .description('end a key for good')
    .argument('<key>', 'the key, or its id from "checkin list"')
    .action(withDatabase((db, key) => revokeKey(db, key, Date.now())));
}
