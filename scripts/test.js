import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { setUp } from './setUp.js';

/** @param {string} suite */
const nodeTests = (suite) => [
  '--test',
  '--test-reporter=spec',
  ...readdirSync(`test/${suite}`)
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => `test/${suite}/${file}`),
];

/** Node's arguments for each folder of test/. Only the phone's screens need Jest's transforms. */
const SUITES = {
  rules: nodeTests,
  server: nodeTests,
  ticketFiles: nodeTests,
  platforms: nodeTests,
  store: nodeTests,
  native: nodeTests,
  app: () => ['node_modules/jest/bin/jest.js'],
  browser: nodeTests,
  engines: nodeTests,
};

const wanted = process.argv.slice(2);
const unknown = wanted.filter((name) => !(name in SUITES));
if (unknown.length > 0) {
  console.error(`No suite named ${unknown.join(', ')}. Try: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

setUp();
const failed = Object.entries(SUITES)
  .filter(([name]) => wanted.length === 0 || wanted.includes(name))
  .filter(([name, args]) => {
    console.log(`\n── ${name} ──`);
    return spawnSync(process.execPath, args(name), { stdio: 'inherit' }).status !== 0;
  })
  .map(([name]) => name);

if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}.`);
  process.exit(1);
}
