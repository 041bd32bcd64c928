/** An event has one kind of day, which turns at 06:00 in its time zone. */

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;

/** A daily pass is used up for the night too, so its day turns in the early morning. */
export const DAY_TURNS_AFTER = 6 * HOUR;

/** @typedef {{from: number, to: number}} Day From its first millisecond up to the next day's. */

/**
 * @param {number} at
 * @param {string | readonly number[]} zone A time zone's name, or its `dayTurns`. A phone takes those,
 *   since it may not know the zone.
 * @returns {Day}
 */
export const dayAround = (at, zone) =>
  typeof zone === 'string' ? dayInZone(at, zone) : dayByTurns(at, zone);

/**
 * @param {number} at
 * @param {readonly number[]} turns
 */
function dayByTurns(at, turns) {
  const next = turns.find((turn, place) => place > 0 && at < turn) ?? Infinity;
  const last = turns[(next === Infinity ? turns.length : turns.indexOf(next)) - 1];
  let from = last + Math.floor((at - last) / DAY) * DAY;
  // The day on which the clocks change is an hour shorter or longer.
  if (next - from < DAY / 2) from -= DAY;
  return { from, to: next - from < 1.5 * DAY ? next : from + DAY };
}

/**
 * When a day begins, and when each later one does that follows a change of the clocks. All others begin
 * 24 hours after the one before.
 * @param {string} timezone
 * @param {{from: number, to: number}} span
 */
export function dayTurnsIn(timezone, span) {
  let day = dayInZone(span.from, timezone);
  const turns = [day.from];
  for (; day.to < span.to; day = dayInZone(day.to, timezone)) {
    if (day.to - day.from !== DAY) turns.push(day.to);
  }
  return turns;
}

/** @type {Map<string, Day & {clock: Intl.DateTimeFormat}>} The day last asked for in each zone. */
const days = new Map();

/**
 * @param {number} at
 * @param {string} timezone
 * @returns {Day}
 */
function dayInZone(at, timezone) {
  const last = days.get(timezone);
  if (last && last.from <= at && at < last.to) return last;

  const clock = last?.clock ?? clockIn(timezone);
  /** @param {number} time */
  function sinceTurn(time) {
    const [hour, minute] = (clock.format(time).match(/\d+/g) ?? []).map(Number);
    return ((hour * HOUR - DAY_TURNS_AFTER + DAY) % DAY) + minute * 60_000 + (time % 60_000);
  }
  /** @param {number} time If the clocks have changed since its day began, the first guess is off. */
  function startOf(time) {
    const guess = time - sinceTurn(time);
    const off = sinceTurn(guess);
    return off < DAY / 2 ? guess - off : guess + DAY - off;
  }

  const from = startOf(at);
  const day = { clock, from, to: startOf(from + 1.5 * DAY) };
  days.set(timezone, day);
  return day;
}

/**
 * A phone gets here only with a door that an older app stored, until it next hears from the server. If it
 * does not know the zone, its own stands in.
 * @param {string} timeZone
 */
function clockIn(timeZone) {
  const format = /** @type {const} */ ({ hour: '2-digit', minute: '2-digit', hour12: false });
  try {
    return new Intl.DateTimeFormat('en-GB', { ...format, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-GB', format);
  }
}
