import { sweepScreens } from './sweep.js';

sweepScreens('de-DE', ['light']);
