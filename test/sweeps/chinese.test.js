import { sweepScreens } from './sweep.js';

sweepScreens('zh-CN', ['light']);
