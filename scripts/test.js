import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { setUp } from './setUp.js';

/** The folders of test/ that run unless others are named. */
const USUAL = [
  'app',
  'browser',
  'engines',
  'native',
  'platforms',
  'rules',
  'server',
  'store',
  'ticketFiles',
];
const SUITES = [...USUAL, 'sweeps'];

/**
 * Their files share one queue, so that no suite waits for another's last file.
 * @param {string[]} suites
 * @returns {Promise<boolean>} Whether they passed.
 */
async function runInNode(suites) {
  const files = suites.flatMap((suite) =>
    readdirSync(`test/${suite}`)
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => `test/${suite}/${file}`),
  );
  if (files.length === 0) return true;
  const options = ['--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];
  const child = spawn(process.execPath, ['--test', ...options, ...files], { stdio: 'inherit' });
  return (await once(child, 'close'))[0] === 0;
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

const wanted = process.argv.length > 2 ? process.argv.slice(2) : USUAL;
const unknown = wanted.filter((name) => !SUITES.includes(name));
if (unknown.length > 0) {
  console.error(`No suite named ${unknown.join(', ')}. Try: ${SUITES.join(', ')}.`);
  process.exit(1);
}

setUp();
const [hasNodePassed, jest] = await Promise.all([
  runInNode(wanted.filter((suite) => suite !== 'app')),
  wanted.includes('app') ? runInJest() : null,
]);
if (jest) console.log(`\n── app ──\n${jest.report}`);
if (!hasNodePassed || jest?.hasPassed === false) {
  console.error(`\nTests failed. See ${hasNodePassed ? 'the app’s' : '“failing tests”'} above.`);
  process.exit(1);
}
