import { cards } from './cards.js';
import { erasure } from './erasure.js';
import { folding } from './folding.js';
import { imports } from './imports.js';
import { organizers } from './organizers.js';
import { platforms } from './platforms.js';
import { receipts } from './receipts.js';

export const format4 = [folding, erasure, receipts, cards, imports, organizers, platforms].join(
  '\n',
);
