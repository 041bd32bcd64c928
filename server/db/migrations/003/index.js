import { entries } from './entries.js';
import { erasure } from './erasure.js';
import { imports } from './imports.js';
import { parties } from './parties.js';
import { people } from './people.js';
import { platforms } from './platforms.js';
import { sources } from './sources.js';

export const recordOfEntries = [
  entries,
  sources,
  parties,
  erasure,
  people,
  imports,
  platforms,
].join('\n');
