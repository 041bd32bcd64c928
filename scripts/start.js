import { setUp } from './setUp.js';

setUp();
process.argv.splice(2, 0, 'demo');
await import('../server/cli/main.js');
