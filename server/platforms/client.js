/** Every call to a platform goes through here, which guards the token and the allowance. */
import { setTimeout } from 'node:timers/promises';
import { isSecure } from '../../rules/loopback.js';
import { findAllowance, saveAllowances } from '../db/platforms.js';
import { isoTime } from '../domain/times.js';
import { Refusal } from '../refusal.js';

/** @import {Adapter, Place} from './adapters.js' */
/** @typedef {ReturnType<typeof createClient>} Client */
/** @typedef {Record<string, string | number | string[] | null | undefined>} Query */
/** @typedef {{status: number, headers: Headers, body: any}} Answer */

const CALL_TIMEOUT = 20_000;
/** A pause up to this long is waited out, so that a read of many pages need not begin again. */
const LONGEST_AWAITED_PAUSE = 60_000;
const LONGEST_PAUSE = 24 * 60 * 60_000;

/** The platform gave no usable answer. Its message holds nothing that the platform said. */
export class PlatformFailure extends Error {
  /**
   * @param {string} message
   * @param {number} [status]
   */
  constructor(message, status) {
    super(message);
    this.status = status;
  }
}

/**
 * Reads an address that a token may be sent to.
 * @param {string} text
 */
export function safeAddress(text) {
  const address = text.includes('://') ? text.trim() : `https://${text.trim()}`;
  if (!URL.canParse(address)) throw new Refusal('invalid', 'That is not a web address.');
  const url = new URL(address);
  if (isSecure(url)) return url;
  throw new Refusal('invalid', 'A token is only sent over https://, or to this machine itself.');
}

/**
 * @param {string | null} header Seconds, or a date.
 * @param {number} now
 */
function pauseOf(header, now) {
  const pause = /^\d+(\.\d+)?$/.test(header ?? '')
    ? Number(header) * 1000
    : Date.parse(header ?? '') - now;
  return Number.isNaN(pause)
    ? LONGEST_AWAITED_PAUSE
    : Math.ceil(Math.min(Math.max(pause, 0), LONGEST_PAUSE));
}

/**
 * The burst and this steady pace together stay within the allowance, in any window.
 * @param {Adapter} adapter
 */
const spacingOf = ({ allowance: { per, calls, burst } }) => Math.ceil(per / (calls - burst));

/**
 * Whether an account has calls that its live events do not need: half of its burst is left.
 * @param {import('../db/queries.js').Queries} db
 * @param {Adapter} adapter
 * @param {string} account
 * @param {number} now
 */
export async function hasCallsToSpare(db, adapter, account, now) {
  const spent = ((await findAllowance(db, account))?.spentUntil ?? 0) - now;
  // More than a whole window was spent before the clock was put back.
  return (
    spent <= (adapter.allowance.burst * spacingOf(adapter)) / 2 || spent > 2 * adapter.allowance.per
  );
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {Adapter} adapter
 * @param {{place: Place, token: string, signal?: AbortSignal, clock?: Clock, longestWait?: number}} options A
 *   call that would wait longer than `longestWait` for its turn is not made.
 */
export function createClient(db, adapter, options) {
  const { place, token, signal, clock = REAL_CLOCK, longestWait = Infinity } = options;
  const { title, tokenScheme, allowance } = adapter;
  const account = adapter.accountOf(place, token);
  const { host } = new URL(place.api);
  const spacing = spacingOf(adapter);

  /** @param {(stored: import('../db/platforms.js').Allowance) => object} change */
  const changeAllowance = (change) =>
    db.transaction(async (tx) => {
      const stored = (await findAllowance(tx, account)) ?? {
        account,
        spentUntil: 0,
        pausedUntil: 0,
      };
      const changed = { ...stored, ...change(stored) };
      await saveAllowances(tx, [changed]);
      return changed;
    });

  async function awaitAllowance() {
    const stored = await findAllowance(db, account);
    const pause = (stored?.pausedUntil ?? 0) - clock.now();
    if (stored && pause > LONGEST_AWAITED_PAUSE) {
      throw new PlatformFailure(
        `${title} asked for no calls until ${isoTime(stored.pausedUntil)}.`,
      );
    }
    const turn = (stored?.spentUntil ?? 0) - (allowance.burst - 1) * spacing - clock.now();
    if (Math.max(pause, turn) > longestWait) throw new PlatformFailure(explain(429));
    if (pause > 0) await clock.sleep(pause, signal);
    if (!stored && !place.isMetered) return;

    const now = clock.now();
    // The upper bound is for a clock that has been put back.
    const { spentUntil } = await changeAllowance((last) => ({
      spentUntil: Math.min(Math.max(last.spentUntil, now), now + allowance.per) + spacing,
    }));
    const wait = spentUntil - allowance.burst * spacing - now;
    if (wait > 0) await clock.sleep(wait, signal);
  }

  /**
   * @param {URL} url
   * @param {object} [body]
   * @returns {Promise<Answer>}
   */
  async function callOnce(url, body) {
    await awaitAllowance();
    signal?.throwIfAborted();
    const call = new AbortController();
    const abort = () => call.abort();
    const timer = globalThis.setTimeout(abort, CALL_TIMEOUT);
    signal?.addEventListener('abort', abort);
    let response, text;
    try {
      response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `${tokenScheme} ${token}`,
          accept: 'application/json',
          ...(body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: call.signal,
      });
      text = await response.text();
    } catch (error) {
      signal?.throwIfAborted();
      const code = /** @type {any} */ (error).cause?.code ?? 'no connection';
      throw new PlatformFailure(
        `No whole answer came from ${host} (${call.signal.aborted ? 'timed out' : code}).`,
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }

    const { status, headers } = response;
    if (status === 429 || (status === 503 && headers.has('retry-after'))) {
      const pausedUntil = clock.now() + pauseOf(headers.get('retry-after'), clock.now());
      await changeAllowance(() => ({ pausedUntil }));
    }
    return { status, headers, body: parseJson(text) };
  }

  /**
   * Neither redirects nor links are followed, so the token reaches no other address.
   * @param {string} path
   * @param {{query?: Query, body?: object, allow?: number[]}} [request] With a `body` it is a POST.
   *   Any status but success and those in `allow` is a failure. An error page gives an empty body.
   */
  async function call(path, { query = {}, body, allow = [] } = {}) {
    const url = new URL(place.api + path);
    for (const [name, values] of Object.entries(query)) {
      for (const value of [values ?? []].flat()) url.searchParams.append(name, String(value));
    }
    let answer = await callOnce(url, body);
    if (answer.status === 429) answer = await callOnce(url, body);

    const { status } = answer;
    if (status >= 300 && !allow.includes(status))
      throw new PlatformFailure(explain(status), status);
    const isJson = answer.body !== null && typeof answer.body === 'object';
    expect(isJson || status >= 300);
    return isJson ? answer : { ...answer, body: {} };
  }

  /** @param {number} status */
  function explain(status) {
    if (status < 400) return `${host} redirects to another address, where the token is not sent.`;
    if (status === 401) return `${title} does not accept the token.`;
    if (status === 403) return `The token lacks a right that it needs in ${title}.`;
    if (status === 429) return `${title} has had too many calls.`;
    return `${host} answered with status ${status}.`;
  }

  /**
   * Fails unless an answer has the expected shape, so that no part of a strange one is applied.
   * @param {unknown} isSound
   */
  function expect(isSound) {
    if (!isSound)
      throw new PlatformFailure(`The answer from ${host} is cut short, or not ${title}'s.`);
  }

  return {
    call,
    expect,
    /** @param {unknown} text A time in an answer. */
    time(text) {
      const time = typeof text === 'string' ? Date.parse(text) : NaN;
      expect(!Number.isNaN(time));
      return time;
    },
  };
}

/** @param {string} text */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** @typedef {{now: () => number, sleep: (duration: number, signal?: AbortSignal) => Promise<void>}} Clock */

/** @type {Clock} */
export const REAL_CLOCK = {
  now: Date.now,
  sleep: (duration, signal) => setTimeout(duration, undefined, { signal }),
};
