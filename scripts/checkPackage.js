/**
 * Installs the package by the steps of docs/installing.md, and checks a ticket in with it.
 * It installs the `npm pack` tarball or, with `--git`, the last commit through a git URL.
 */
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { DEMO_PASSWORD, DEMO_STAFF, DEMO_TICKETS } from '../server/demo/sampleEvent.js';

const { values: options } = parseArgs({ options: { git: { type: 'boolean' } } });
const folder = mkdtempSync(join(tmpdir(), 'checkin-package-'));
const home = join(folder, 'checkin');
const [makeFolder, fromTarball, fromGit, profile, repair] = Array.from(
  readFileSync('docs/installing.md', 'utf8').matchAll(/```sh\n(.*?)```/gs),
  ([, steps]) => steps.replace(/~|\$HOME/g, folder),
);
// Unoptimized, SQLite compiles in a fraction of the time.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0' };

try {
  install(
    options.git
      ? fromGit.replace(/git\+\S+/, `git+${pathToFileURL('.')}`)
      : fromTarball.replace(/\S+\.tgz/, pack()),
  );
  await withDemo(async (url) => {
    await fetchApp(url);
    await checkTicketIn(url);
  });
  if (!options.git) repairLostBinary();
  const npm = execFileSync('npm', ['--version'], { encoding: 'utf8' }).trim();
  console.log(
    `On Node ${process.version} and npm ${npm}, the installed package checks a ticket in.`,
  );
} finally {
  rmSync(folder, { recursive: true, force: true });
}

function pack() {
  execFileSync('npm', ['pack', '--loglevel=warn', '--pack-destination', folder], {
    stdio: 'inherit',
  });
  return join(folder, readdirSync(folder)[0]);
}

/** @param {string} steps */
function shell(steps) {
  execFileSync('sh', ['-ec', steps], { cwd: folder, env, stdio: 'inherit' });
}

/** @param {string} step */
function install(step) {
  shell(`${makeFolder}${step}${profile}cd /\ncheckin org add Choir`);
  assert.ok(readdirSync(join(home, 'data')).includes('checkin.db'));
  const { packages } = JSON.parse(readFileSync(join(home, 'package-lock.json'), 'utf8'));
  const phoneOnly = Object.keys(packages).filter((path) => /node_modules\/@?react/.test(path));
  assert.deepEqual(phoneOnly, [], 'The server must install without React Native.');
}

function repairLostBinary() {
  rmSync(join(home, 'node_modules/better-sqlite3/build'), { recursive: true });
  const { stderr } = spawnSync('sh', ['-c', `${profile}checkin list`], { encoding: 'utf8' });
  assert.match(stderr, /^error: .*npm rebuild better-sqlite3.*\n$/);
  shell(`cd ${home}\n${repair}${profile}checkin list`);
}

/** @param {(url: string) => Promise<void>} use */
async function withDemo(use) {
  const demo = spawn(join(home, 'node_modules/.bin/checkin'), ['demo', '--port', '0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    for await (const line of createInterface(demo.stdout)) {
      if (line.startsWith('Listening on ')) return await use(line.slice('Listening on '.length));
    }
    assert.fail('The demo ended before it listened.');
  } finally {
    demo.kill();
    await exited;
  }
}

/** @param {string} url */
async function fetchApp(url) {
  const page = await (await fetch(url)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The package has no browser app.');
  for (const path of [script, '/sw.js', '/barcodes', '/organize', '/organize/assets/page.css']) {
    const response = await fetch(new URL(path, url));
    assert.ok(response.ok && (await response.text()), `${path} is missing.`);
  }
}

/** @param {string} url */
async function checkTicketIn(url) {
  /** @type {(path: string, token?: string, body?: object) => Promise<any>} */
  const call = async (path, token, body) => {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.json();
  };
  const signIn = { email: DEMO_STAFF[0].email, password: DEMO_PASSWORD };
  const { token } = await call('/auth/login', '', signIn);
  const [{ session }] = await call('/sessions', token);
  const { outcome, ticket } = await call('/scans/validate', token, {
    scanId: randomUUID(),
    sessionId: session.id,
    rawCode: DEMO_TICKETS[0].code,
    deviceId: 'package check',
    scannedAt: new Date().toISOString(),
  });
  assert.deepEqual([outcome, ticket.holderName], ['admitted', DEMO_TICKETS[0].holderName]);
}
