/** Checks and runs what docs/service.md tells an operator to copy. */
import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import * as support from '../support/server.js';

const BIN = resolve('server/cli/main.js');
const page = readFileSync('docs/service.md', 'utf8').replaceAll(
  '/opt/checkin/node_modules/.bin/checkin',
  BIN,
);
/** The block that follows some words. */
const blockAfter = (words) => /```\w+\n(.*?)```/s.exec(page.slice(page.indexOf(words)))[1];

const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin`, CHECKIN_DATABASE_URL: '' };
const needs = (what, command) => ({
  skip:
    support.SQLITE_ONLY.skip ||
    (spawnSync('sh', ['-c', command], { env }).status !== 0 && `needs ${what}`),
});

function newFolder(t) {
  const dir = support.makeTempDir();
  t.after(() => support.removeDir(dir));
  return dir;
}

test('systemd finds no fault in the units', needs('systemd', 'systemd-analyze --version'), (t) => {
  const dir = newFolder(t);
  const units = ['checkin.service', 'checkin-backup.service', 'checkin-backup.timer'].map(
    (name) => {
      writeFileSync(join(dir, name), blockAfter(`/etc/systemd/system/${name}`));
      return join(dir, name);
    },
  );
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', ...units], {
    encoding: 'utf8',
  });
  assert.deepEqual([status, stderr.match(/.*checkin.*/g)], [0, null]);
});

test("the unit's command serves, and ends cleanly when systemd stops it", async (t) => {
  const args = /^ExecStart=\S+ (.*)/m.exec(blockAfter('checkin.service'))[1].split(' ');
  const server = await support.spawnListening(args, {
    env: { CHECKIN_DATA: newFolder(t), PORT: '0' },
  });
  const { status } = await fetch(`${server.url}/health`);
  assert.deepEqual([status, (await server.stop('SIGTERM')).status], [204, 0]);
});

test(
  'the backup script keeps seven copies, and all if it fails',
  needs('GNU tools', 'head -n -1 /dev/null'),
  async (t) => {
    const [data, backups] = [newFolder(t), newFolder(t)];
    const old = Array.from({ length: 9 }, (_, day) => `checkin-2020-01-0${day + 1}T050000.db`);
    for (const name of old) writeFileSync(join(backups, name), '');
    const run = () =>
      spawnSync('sh', ['-c', blockAfter('backup.sh')], {
        cwd: backups,
        env: { ...env, CHECKIN_DATA: data },
      }).status;

    assert.deepEqual([run(), readdirSync(backups)], [1, old]);
    await support.spawnCheckin(['--data', data, 'org', 'add', 'Choir']).exited;
    assert.equal(run(), 0);
    const kept = readdirSync(backups);
    assert.deepEqual([kept.length, kept.slice(0, 6)], [7, old.slice(3)]);
    assert.ok(readFileSync(join(backups, kept[6])).includes('Choir'));
  },
);

test(
  'behind nginx on another host, only what came over HTTPS is served',
  needs(
    'root, unshare, ip and nginx',
    'nginx -v && unshare -n ip link add one type veth peer name two',
  ),
  async (t) => {
    const serve = blockAfter('A host that does the TLS itself').replace('checkin', BIN);
    const script = ['test/server/proxiedHosts.js', newFolder(t), serve, blockAfter('For nginx')];
    const { stdout } = await promisify(execFile)('unshare', ['-n', process.execPath, ...script], {
      env,
      timeout: 120_000,
    });
    assert.deepEqual(JSON.parse(stdout), {
      pushed: 1,
      scanned: 'admitted',
      socket: true,
      plainToProxy: 403,
      unmarked: [403, 403, 403],
      unmarkedSocket: false,
      markedTwoWays: 403,
      markedByForwarded: 204,
      logged: 1,
    });
  },
);
