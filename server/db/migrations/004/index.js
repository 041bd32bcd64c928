import { platforms } from './platforms.js';

export const format4 = [platforms].join('\n');
