import { erasure } from './erasure.js';
import { folding } from './folding.js';
import { platforms } from './platforms.js';

export const format4 = [platforms, folding, erasure].join('\n');
