import { erasure } from './erasure.js';
import { folding } from './folding.js';
import { platforms } from './platforms.js';
import { receipts } from './receipts.js';

export const format4 = [platforms, folding, erasure, receipts].join('\n');
