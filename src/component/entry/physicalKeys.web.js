/**
 * A reader presses the keys of its own layout, which is US unless someone has changed it. On another
 * layout they type other characters, but a browser also tells which keys they were.
 */
import { PAUSE } from './burst.js';

/**
 * What a US keyboard's keys give without Shift and with it, letters apart.
 * @type {Record<string, string>}
 */
const US_KEYS = {
  ...Object.fromEntries([...')!@#$%^&*('].map((sign, digit) => [`Digit${digit}`, digit + sign])),
  ...{ Backquote: '`~', Minus: '-_', Equal: '=+', BracketLeft: '[{', BracketRight: ']}' },
  ...{ Backslash: '\\|', Semicolon: ';:', Quote: `'"`, Comma: ',<', Period: '.>', Slash: '/?' },
  Space: '  ',
};

/** @type {(string | undefined)[]} The last run of keys, with a gap for each that is not known. */
let run = [];
let lastAt = -Infinity;

/** @param {KeyboardEvent} event */
function onUsKeyboard({ code, key, shiftKey }) {
  if (code.startsWith('Numpad')) return key;
  const pair = /^Key[A-Z]$/.test(code) ? code[3].toLowerCase() + code[3] : US_KEYS[code];
  return pair?.[Number(shiftKey)];
}

// On the window, so that a key is noted before any field acts on it.
window.addEventListener(
  'keydown',
  (event) => {
    const { key = '', timeStamp } = event;
    if (key === 'Enter' || key === 'Tab') lastAt = -Infinity;
    if (key.length !== 1 && key !== 'Dead' && key !== 'Process') return;
    if (timeStamp - lastAt > PAUSE) run = [];
    run.push(onUsKeyboard(event));
    lastAt = timeStamp;
  },
  true,
);

/** What the last run of keys spells on a US keyboard, if the browser has told them all. */
export const spelledByKeys = () => (run.every(Boolean) && run.join('')) || undefined;
