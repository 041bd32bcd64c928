import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { spawnCheckin } from '../support/server.js';
import { dataDir, newEvent } from './command.js';
import { save } from './files.js';

const HEAD = 'Code,Name\r\nABC123,Ann\r\n';
const workbook = (part, xml) =>
  zipSync(
    { 'xl/worksheets/sheet1.xml': strToU8('<worksheet/>'), [part]: Buffer.from(xml) },
    { level: 1 },
  );

/** Each would fill a heap of 128 MB, were it parsed in one go. */
const FILES = {
  'blank lines': [() => HEAD + '\r\n'.repeat(20e6), /more than 1,000,000 rows/],
  'rows of quoted empty cells': [
    () => HEAD + `${'"",'.repeat(400)}\r\n`.repeat(30_000),
    /Read 1 ticket/,
  ],
  'one row of quoted empty cells': [() => HEAD + '"",'.repeat(20e6), /Row 3 is longer than/],
  'filled cells': [() => HEAD + `ABC124${',xy'.repeat(200)}\r\n`.repeat(50_000), /memory/],
  "a workbook's cells": [
    () =>
      workbook(
        'xl/worksheets/sheet1.xml',
        `<row>${'<c><v>1</v></c>'.repeat(100)}</row>`.repeat(15_000),
      ),
    /memory/,
  ],
  "a workbook's strings": [
    () => workbook('xl/sharedStrings.xml', '<si><t>a</t></si>'.repeat(3e6)),
    /memory/,
  ],
};

const { eventId } = await newEvent();
for (const [kind, [make, result]] of Object.entries(FILES)) {
  test(`a great many ${kind} do not abort Node under a heap cap`, async () => {
    const file = save(make());
    const env = { NODE_OPTIONS: '--max-old-space-size=128' };
    const args = ['import', eventId, file, '--dry-run', '--data', dataDir];
    const { status, stdout, stderr } = await spawnCheckin(args, { env }).exited;
    rmSync(file);
    assert.equal(status, stdout ? 0 : 1);
    assert.match(stdout || /^error: .*/.exec(stderr)[0], result);
  });
}
