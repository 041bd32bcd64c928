import { entries } from './entries.js';
import { imports } from './imports.js';
import { people } from './people.js';
import { platforms } from './platforms.js';
import { sources } from './sources.js';

export const recordOfEntries = [entries, sources, people, imports, platforms].join('\n');
