/** Runs in an empty network namespace, where it gives the machine addresses and takes them away. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { spawnListening } from '../support/server.js';

assert.deepEqual(networkInterfaces(), {}, 'this needs a network namespace of its own');
const dir = process.argv[2];
const ip = (command) => execFileSync('ip', command.split(' '));
ip('link set lo up');
ip('address add 192.168.7.2/32 dev lo');
ip('address add 203.0.113.9/32 dev lo');

const env = { CHECKIN_DATABASE_URL: '' };
const server = await spawnListening(['serve', '--local', '--data', dir], { env });
const ca = JSON.parse(readFileSync(join(dir, 'local-certificates.json'))).root;
const health = (address) =>
  once(get(`https://${address}:8080/health`, { ca, agent: false }), 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );

const before = await health('192.168.7.2');
ip('address add 10.4.0.9/32 dev lo');
ip('address del 192.168.7.2/32 dev lo');
const followed = /The scanner: +https:\/\/10\.4\.0\.9:8080.*address has changed.*new certificate/s;
while (!followed.test(server.output.stdout)) await once(server.child.stdout, 'data');
const after = await health('10.4.0.9');
console.log(JSON.stringify({ before, after, public: await health('203.0.113.9') }));
await server.stop();
