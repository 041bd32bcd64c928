import { entries } from './entries.js';
import { sources } from './sources.js';

export const recordOfEntries = [entries, sources].join('\n');
