/** Keeps a platform's megabytes from holding the doors up, or from filling the heap. */
import { Refusal } from '../../../refusal.js';
import { callerOf } from '../caller.js';

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[');

/**
 * Parsing costs by the value and not by the byte: 6 MB of `{}` takes seconds and 200 MB.
 * @param {Buffer} json
 * @param {number} limit
 */
function hasMoreValuesThan(json, limit) {
  let values = 0;
  let isInString = false;
  for (let index = 0; index < json.length && values <= limit; index++) {
    const byte = json[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += Number(byte === BACKSLASH);
    else if (byte === COMMA || byte === BRACE || byte === BRACKET) values++;
  }
  return values > limit;
}

/**
 * @param {import('fastify').FastifyInstance} scope
 * @param {number} limit
 * @param {string} message For a body with more values than that.
 */
export function limitValues(scope, limit, message) {
  const parse = scope.getDefaultJsonParser('remove', 'remove');
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (hasMoreValuesThan(/** @type {Buffer} */ (body), limit))
      done(new Refusal('invalid', message));
    else parse(request, body.toString(), done);
  });
}

/**
 * An organization's requests take turns. One that waits has not been read, so it costs no memory.
 * @param {import('fastify').FastifyInstance} scope
 */
export function takeTurns(scope) {
  /** @type {Map<string, Promise<unknown>>} */
  const lastTurns = new Map();
  /** @type {WeakMap<object, () => void>} */
  const endings = new WeakMap();

  scope.addHook('onRequest', async (request) => {
    const { orgId } = callerOf(request);
    const { socket } = request.raw;
    const before = lastTurns.get(orgId);
    const ended = new Promise((resolve) => {
      const end = () => resolve(void socket.off('close', end));
      endings.set(request, end);
      socket.on('close', end);
      if (socket.destroyed) end();
    });
    lastTurns.set(
      orgId,
      ended.then(() => before),
    );
    await before;
  });
  scope.addHook('onSend', async (request) => endings.get(request)?.());
}
