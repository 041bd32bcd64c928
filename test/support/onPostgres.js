/** Runs the command in its arguments with CHECKIN_TEST_POSTGRES naming a throwaway cluster. */
import { spawnSync } from 'node:child_process';
import { startCluster } from './cluster.js';

// These end the command, and this process lives on to remove the cluster.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const [command, ...args] = process.argv.slice(2);
const { url } = await startCluster();
const env = { ...process.env, CHECKIN_TEST_POSTGRES: url };
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
