import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { makeTempDir, removeDir } from '../support/server.js';

const IN_A_CLONE = { skip: !existsSync('.git') && 'needs a git clone' };

test('a clone that asks for CRLF line ends gets the same files as any other', IN_A_CLONE, (t) => {
  const dir = makeTempDir();
  t.after(() => removeDir(dir));
  const git = (...args) => execFileSync('git', args, { encoding: 'utf8' });
  for (const crlf of ['true', 'false']) {
    git('-c', `core.autocrlf=${crlf}`, 'checkout-index', '--all', `--prefix=${dir}/${crlf}/`);
  }
  const read = (crlf, file) => readFileSync(join(dir, crlf, file));
  const files = git('ls-files', '-z').split('\0').filter(Boolean);
  assert.ok(files.includes('.ci/run'));
  assert.deepEqual(
    files.filter((file) => !read('true', file).equals(read('false', file))),
    [],
  );
});
