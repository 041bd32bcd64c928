const HOUR = 60 * 60 * 1000;
/** A daily pass is used up for the night too, so its day turns in the early morning. */
const DAY_TURNS_AT = 6;

/** @type {Map<string, {clock: Intl.DateTimeFormat, from: number, to: number}>} The day last asked for. */
const days = new Map();

/**
 * The day that an instant lies in, from its first millisecond up to the next day's.
 * @param {number} at
 * @param {string} timezone
 * @param {number} [turnsAt] The hour on the wall clock at which a day begins.
 * @returns {{from: number, to: number}}
 */
export function dayAround(at, timezone, turnsAt = DAY_TURNS_AT) {
  const key = `${turnsAt} ${timezone}`;
  const last = days.get(key);
  if (last && last.from <= at && at < last.to) return last;
  const clock =
    last?.clock ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone: timezone,
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });

  /** @param {number} time */
  function sinceTurn(time) {
    const [hour, minute] = (clock.format(time).match(/\d+/g) ?? []).map(Number);
    return ((hour - turnsAt + 24) % 24) * HOUR + minute * 60_000 + (time % 60_000);
  }
  /** @param {number} time If the clocks have changed since its day began, the first guess is off. */
  function startOf(time) {
    const guess = time - sinceTurn(time);
    const off = sinceTurn(guess);
    return off < 12 * HOUR ? guess - off : guess + 24 * HOUR - off;
  }
  const from = startOf(at);
  const day = { clock, from, to: startOf(from + 36 * HOUR) };
  days.set(key, day);
  return day;
}
