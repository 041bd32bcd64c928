import { resolveOrg } from '../domain/events/lookUp.js';
import { addOrg, setOrgActive } from '../domain/events/orgs.js';
import { withDatabase } from './dataFolder.js';

/** @param {import('commander').Command} program */
export function addOrgCommands(program) {
  const org = program.command('org').description('organizer accounts');

  org
    .command('add')
    .description('add an active organization, and print its id')
    .argument('<name>', 'its name')
    .action(
      withDatabase(async (db, name) => console.log(await addOrg(db, name)), { create: true }),
    );

  org
    .command('set')
    .description('let the staff of an organization scan, or stop them')
    .argument('<org>', 'its name or id')
    .option('--active', 'its staff can sign in and scan')
    .option('--inactive', 'its staff can only upload the scans that they have made')
    .action(
      withDatabase(async (db, name, { active = false, inactive = false }) => {
        if (active === inactive) throw new Error('Give either --active or --inactive.');
        await setOrgActive(db, (await resolveOrg(db, name)).id, active);
      }),
    );
}
