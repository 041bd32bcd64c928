import { checkIns } from './checkIns.js';
import { history } from './history.js';
import { imports } from './imports.js';
import { setUp } from './setUp.js';
import { signIns } from './signIns.js';

export const liveRecords = [history, setUp, checkIns, imports, signIns].join('\n');
