import { sweepScreens } from './sweep.js';

sweepScreens('en-GB', ['dark', 'light']);
