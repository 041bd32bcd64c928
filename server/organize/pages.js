/** What all pages share: a request as a visit, templates, and the three kinds of route. */
import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { PAGE_PATH } from '../domain/events/organizers.js';
import { readableTime } from '../domain/times.js';
import { statusOf } from '../http/errorReplies.js';
import { Refusal } from '../refusal.js';
import { count } from '../wording.js';

/** @import {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify' */

/**
 * @typedef {object} Visit
 * @property {import('../db/connection.js').Database} db
 * @property {() => number} clock
 * @property {number} now
 * @property {FastifyRequest} request
 * @property {FastifyReply} reply
 * @property {Record<string, string>} params
 * @property {URLSearchParams} query
 * @property {URLSearchParams} form
 * @property {(name: string) => string} text A field of the form. One that was not sent is empty.
 * @property {string} base The event's path, or else the page's.
 * @property {import('../domain/events/organizers.js').Organizer} organizer Once signed in.
 * @property {import('../db/events.js').Event} event On an event's pages.
 * @property {import('../platforms/status.js').PlatformStatus} platform Likewise.
 */

/** @typedef {{to: string, notice?: string, warnings?: string[], error?: string}} Done Where to go next, and what to say there. */
/** @typedef {(visit: Visit) => Promise<Done | FastifyReply>} Act It may send a reply of its own. */
/** @typedef {(visit: Visit) => object | Promise<object>} Load A template's data. `values` fills its form. */
/** @typedef {ReturnType<typeof pagesOf>} Pages */

const MESSAGES_COOKIE = 'news';
/** A cookie holds 4,096 bytes. */
const MESSAGES_LIMIT = 3800;

const eta = new Eta({
  views: fileURLToPath(new URL('templates', import.meta.url)),
  cache: true,
  functionHeader: `
    const { base, count, event, root, time, span } = it;
    const field = (label, name, more) => include('/parts/field', { field: { label, name, ...more } });
    const post = (label, action, more) => include('/parts/post', { post: { label, action, ...more } });`,
});

/** @type {(context: import('../http/app.js').Context, request: FastifyRequest, reply: FastifyReply) => void} */
export function beginVisit({ db, now }, request, reply) {
  const formOf = () => Object(request.body).form ?? new URLSearchParams();
  request.setDecorator('visit', {
    db,
    request,
    reply,
    clock: now,
    now: now(),
    params: request.params,
    query: new URLSearchParams(request.url.split('?').slice(1).join('?')),
    base: PAGE_PATH,
    get form() {
      return formOf();
    },
    text: (/** @type {string} */ name) => formOf().get(name) ?? '',
  });
}

/** @type {(request: FastifyRequest) => Visit} */
export const visitOf = (request) => request.getDecorator('visit');

/** @param {Visit} visit One that sent a form. */
export const originOf = ({ request }) => new URL(request.headers.origin ?? '').origin;

/** @type {(visit: Visit, name: string, value: string, seconds: number) => void} */
export function setCookie(visit, name, value, seconds) {
  visit.reply.setCookie(name, value, {
    path: PAGE_PATH,
    httpOnly: true,
    sameSite: 'lax',
    secure: originOf(visit).startsWith('https:'),
    maxAge: seconds,
  });
}

/**
 * Marks a refusal as being about one field, so that it is shown beside it.
 * @template T
 * @param {Visit} visit
 * @param {string} name
 * @param {(text: string) => T} read
 */
export function readField(visit, name, read) {
  try {
    return read(visit.text(name));
  } catch (error) {
    if (error instanceof Refusal) error.details.field = name;
    throw error;
  }
}

/** @type {(from: number, to: number, zone: string) => string} */
function formatSpan(from, to, zone) {
  const [start, end] = [from, to].map((time) => readableTime(time, zone).split(', '));
  return `${start.join(', ')} to ${start[0] === end[0] ? end[1] : end.join(', ')}`;
}

/**
 * The notice, error and warnings of the last action. They are shown once.
 * @param {Visit} visit
 */
function takeMessages({ request, reply }) {
  const text = request.cookies?.[MESSAGES_COOKIE];
  if (!text) return {};
  reply.clearCookie(MESSAGES_COOKIE, { path: PAGE_PATH });
  const messages = new URLSearchParams(text);
  return {
    notice: messages.get('notice'),
    error: messages.get('error'),
    warnings: messages.getAll('warning'),
  };
}

/**
 * @param {Visit} visit
 * @param {Done} done
 */
function goOn(visit, { to, notice = '', error = '', warnings = [] }) {
  const messages = new URLSearchParams({ notice, error });
  const fits = () => encodeURIComponent(String(messages)).length <= MESSAGES_LIMIT;
  for (const warning of warnings) {
    messages.append('warning', warning);
    if (!fits()) messages.delete('warning', warning);
  }
  if (notice || error || warnings.length > 0)
    setCookie(visit, MESSAGES_COOKIE, String(messages), 60);
  return visit.reply.redirect(to, 303);
}

/**
 * @param {Visit} visit
 * @param {string} template
 * @param {object} [data]
 */
export function show(visit, template, data) {
  const { organizer, event, platform, base, now, reply } = visit;
  const html = eta.render(template, {
    ...{ organizer, event, base, now, count, root: PAGE_PATH, values: {} },
    isConnected: Boolean(platform?.isConnected),
    time: (/** @type {number} */ time) => readableTime(time, event.timezone),
    /** @type {(from: number, to: number, zone?: string) => string} */
    span: (from, to, zone = event.timezone) => formatSpan(from, to, zone),
    ...takeMessages(visit),
    ...data,
  });
  return reply.type('text/html; charset=utf-8').send(html);
}

/**
 * Sends a page of slips, which has its own styles and no script.
 * @param {Visit} visit
 * @param {string | AsyncIterable<string>} html
 */
export function sendSheet({ reply }, html) {
  const policy = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";
  reply.header('content-security-policy', policy).type('text/html; charset=utf-8');
  return reply.send(Readable.from(html));
}

/**
 * @param {Visit} visit
 * @param {{name: string, type: string, body: Uint8Array | AsyncIterable<string>}} file Its name
 *   follows the event's.
 */
export function sendFile({ reply, event }, { name, type, body }) {
  const stem = (event.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).slice(0, 8);
  const fileName = encodeURIComponent([...stem, name].join('-'));
  reply.header('content-disposition', `attachment; filename*=UTF-8''${fileName}`).type(type);
  return reply.send(body instanceof Uint8Array ? body : Readable.from(body));
}

/**
 * Tickets that a platform keeps would be overwritten by it.
 * @param {Visit} visit
 */
export function requireOwnTickets({ platform }) {
  if (!platform?.isConnected) return;
  throw new Refusal(
    'conflict',
    `This event's tickets are kept in ${platform.title}. Change them there.`,
  );
}

/** @param {FastifyInstance} site */
export function pagesOf(site) {
  /** @type {(path: string, send: (visit: Visit) => Promise<FastifyReply>) => void} */
  const get = (path, send) => void site.get(path, (request) => send(visitOf(request)));

  /** @type {(path: string, act: Act, refused: (visit: Visit, refusal: Refusal) => Promise<FastifyReply>) => void} */
  const post = (path, act, refused) =>
    void site.post(path, async (request) => {
      const visit = visitOf(request);
      try {
        // A reply can be awaited, and then gives nothing.
        const done = /** @type {Done | undefined} */ (await act(visit));
        return done ? goOn(visit, done) : visit.reply;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return refused(visit, error);
      }
    });

  /**
   * A page, whose form is sent to its own address. A refusal shows it again with what was typed.
   * @type {(path: string, template: string, load: Load, act?: Act) => void}
   */
  function page(path, template, load, act) {
    get(path, async (visit) => show(visit, template, await load(visit)));
    if (!act) return;
    post(path, act, async (visit, refusal) => {
      const { form, reply } = visit;
      const values = Object.fromEntries([...form.keys()].map((name) => [name, form.getAll(name)]));
      const { message: error, details } = refusal;
      const data = { ...(await load(visit)), values, error, wrongField: details.field };
      reply.code(statusOf(refusal));
      return show(visit, template, data);
    });
  }

  return {
    get,
    page,
    /**
     * A button. A refusal is said on the page that `back` names.
     * @type {(path: string, back: (visit: Visit) => string, act: Act) => void}
     */
    button: (path, back, act) =>
      post(path, act, async (visit, refusal) => {
        if (refusal.kind === 'not_found') throw refusal;
        return goOn(visit, { to: back(visit), error: refusal.message });
      }),
    /**
     * What cannot be undone, behind a page that asks first.
     * @type {(path: string, ask: (visit: Visit) => Promise<{title: string, text: string, yes: string, back: string}>, act: Act) => void}
     */
    question: (path, ask, act) => page(path, 'question', ask, act),
  };
}
