import { folding } from './folding.js';
import { platforms } from './platforms.js';

export const format4 = [platforms, folding].join('\n');
