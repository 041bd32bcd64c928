import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { pathToFileURL } from 'node:url';
import { setUp } from './setUp.js';

/** The folders of test/, with those that have the longest files first. */
const SUITES = [
  'sweeps',
  'engines',
  'browser',
  'server',
  'store',
  'ticketFiles',
  'platforms',
  'rules',
  'native',
  'app',
];
/** They run only when they are named, or with "all". */
const SLOW = ['sweeps', 'engines'];
/**
 * Their files run in a few groups, each in one process, since loading the server and starting a
 * browser takes longer than many a file's tests. So a hook at the top of a file sees other files'.
 */
const GROUPED = ['browser', 'server'];

/** The same on every machine, so that the same files run together. */
const GROUPS = 4;

const scratch = mkdtempSync(join(tmpdir(), 'checkin-groups-'));
process.once('exit', () => rmSync(scratch, { recursive: true }));

/**
 * Writes a test file that has the tests of several.
 * @param {string} name
 * @param {string[]} files
 */
function writeGroup(name, files) {
  const path = join(scratch, `${name}.mjs`);
  const [loader, ...urls] = ['test/support/group.js', ...files].map((file) =>
    JSON.stringify(pathToFileURL(resolve(file))),
  );
  writeFileSync(path, `import { runTogether } from ${loader};\nawait runTogether([${urls}]);\n`);
  return path;
}

/** @param {string} suite */
function filesOf(suite) {
  const files = readdirSync(`test/${suite}`)
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => resolve('test', suite, file));
  if (!GROUPED.includes(suite)) return files;
  return Array.from({ length: GROUPS }, (_, group) =>
    writeGroup(
      `${suite}-${group + 1}`,
      files.filter((file, index) => index % GROUPS === group),
    ),
  );
}

/**
 * Their files share one queue, so that no suite waits for another's last file.
 * @param {string[]} suites
 * @returns {Promise<boolean>} Whether they passed.
 */
async function runInNode(suites) {
  if (suites.length === 0) return true;
  let hasPassed = true;
  const events = run({ files: suites.flatMap(filesOf), concurrency: availableParallelism() });
  events.on('test:fail', () => (hasPassed = false));
  await pipeline(events, new spec(), process.stdout, { end: false });
  return hasPassed;
}

/** Only the phone's screens need Jest's transforms. Its report is held back, so that two do not mix. */
async function runInJest() {
  const child = spawn(process.execPath, ['node_modules/jest/bin/jest.js', '--maxWorkers=2']);
  const [[status], ...report] = await Promise.all([
    once(child, 'close'),
    text(child.stdout),
    text(child.stderr),
  ]);
  return { hasPassed: status === 0, report: report.join('') };
}

const names = process.argv.slice(2);
const unknown = names.filter((name) => name !== 'all' && !SUITES.includes(name));
if (unknown.length > 0) {
  console.error(`No suite named ${unknown.join(', ')}. Try: all, ${SUITES.join(', ')}.`);
  process.exit(1);
}
const isAll = names.includes('all');
const wanted = SUITES.filter(
  (suite) => isAll || (names.length > 0 ? names.includes(suite) : !SLOW.includes(suite)),
);
// See test/support/sweep.js.
if (names.length > 0) process.env.CHECKIN_TEST_SWEEPS = 'true';

setUp();
const [hasNodePassed, jest] = await Promise.all([
  runInNode(wanted.filter((suite) => suite !== 'app')),
  wanted.includes('app') ? runInJest() : null,
]);
if (jest) console.log(`\n── app ──\n${jest.report}`);
if (!hasNodePassed || jest?.hasPassed === false) {
  console.error(`\nTests failed. See ${hasNodePassed ? 'the app’s' : '“failing tests”'} above.`);
  process.exitCode = 1;
}
