import { IANAZone } from 'luxon';
import { Refusal } from '../../refusal.js';

const AREA_AND_CITY =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//i;

/** The zones that people usually mean by an abbreviation. Some abbreviations have several. */
const ABBREVIATIONS = {
  UTC: 'gmt z zulu etc/utc etc/gmt',
  'Europe/London': 'gmt bst uk gb',
  'Europe/Lisbon': 'wet west',
  'Europe/Berlin': 'cet cest mez mesz',
  'Europe/Athens': 'eet eest',
  'America/New_York': 'est edt et',
  'America/Chicago': 'cst cdt ct',
  'America/Denver': 'mst mdt mt',
  'America/Los_Angeles': 'pst pdt pt',
  'Asia/Kolkata': 'ist',
  'Europe/Dublin': 'ist',
  'Asia/Shanghai': 'cst',
  'Asia/Tokyo': 'jst',
  'Australia/Sydney': 'aest aedt',
  'Pacific/Auckland': 'nzst nzdt',
};

/** @param {string} name */
const usualNameOf = (name) =>
  new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;

/**
 * Reads `Area/City` or `UTC`. Other names are refused, because they are ambiguous or ignore summer
 * time: BST is Bangladesh, and Etc/GMT+1 is an hour behind UTC.
 * @param {string} name
 */
export function parseTimezone(name) {
  if (name.toUpperCase() === 'UTC') return 'UTC';
  if (AREA_AND_CITY.test(name) && IANAZone.isValidZone(name)) {
    const usual = usualNameOf(name);
    return usual.toLowerCase() === name.toLowerCase() ? usual : name;
  }
  const guesses = zonesLike(name);
  const advice =
    guesses.length > 0 ? `Did you mean ${guesses.join(' or ')}?` : 'An example is Europe/Berlin.';
  throw new Refusal(
    'invalid',
    `"${name}" is not a time zone of the form Area/City, or UTC. ${advice}`,
  );
}

/** @param {string} name */
function zonesLike(name) {
  const typed = name.trim().toLowerCase().replaceAll(' ', '_');
  const meant = Object.entries(ABBREVIATIONS).filter(([, words]) =>
    words.split(' ').includes(typed),
  );
  if (meant.length > 0) return meant.map(([zone]) => zone);
  const city = `/${typed.split('/').at(-1)}`;
  const zones = Intl.supportedValuesOf('timeZone').filter((zone) =>
    zone.toLowerCase().endsWith(city),
  );
  // An older name such as US/Eastern stands for one city. A short one may stand for the wrong one.
  const isOlderName = typed.length > 4 && IANAZone.isValidZone(name);
  return (isOlderName ? [usualNameOf(name)] : zones).filter((zone) => AREA_AND_CITY.test(zone));
}
