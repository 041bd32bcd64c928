import { randomUUID } from 'node:crypto';
import { SERVER_TIME_HEADER } from '../../rules/headers.js';
import { createFakeSocket } from './fakeSocket.js';

/** A new promise each time: a shared one would keep all that waits on it in memory. */
const never = () => new Promise(() => {});

/** What the network can do to one request. A phone's `network` function picks one, or nothing. */
export const FAULTS = {
  noRoute: { lose: 'at once' },
  requestLost: { lose: 'request' },
  replyLost: { lose: 'reply' },
  replyLate: { replyDelay: 3100 },
  requestLate: { requestDelay: 5000 },
  serverError: { reply: { status: 500, data: '{"message":"Something broke."}' }, isOurs: true },
  gatewayError: { replaceReply: { status: 502, data: 'Bad Gateway' } },
  portal: { reply: { status: 200, data: '<html>Accept the terms</html>' } },
  portalRefusal: { reply: { status: 403, data: '<html>Log in to the Wi-Fi</html>' } },
  gatewaySignIn: { reply: { status: 401, data: '{"message":"Unauthorized"}' } },
  gatewayRefusal: { reply: { status: 403, data: '{"message":"Forbidden"}' } },
  timedOut: { reply: { status: 408, data: '{"message":"Too slow."}' } },
  tooMany: { reply: { status: 429, data: '{"message":"Slow down."}' }, isOurs: true },
};

/**
 * The device as one run of the app sees it. Once `run.alive` is false, nothing that the app waits
 * for ever comes, and nothing that it asks for is done.
 */
export function createFakeDevice(phone, venue, run) {
  const { time } = venue;
  const bootedAt = time.now();

  /** One call to the device. The app can be killed just before or just after it takes effect. */
  async function deviceCall(name, effect) {
    await time.sleep(phone.latency());
    phone.onStep(name);
    if (!run.alive) return never();
    const outcome = effect();
    await outcome.catch(() => {});
    await time.sleep(phone.latency());
    phone.onStep(`${name} done`);
    return run.alive ? outcome : never();
  }

  const diskCall = (method) => (argument) =>
    deviceCall(method, async () => {
      if (phone.diskFails(method, argument)) throw new Error('The disk is full.');
      return phone.disk[method](argument);
    });

  async function send({ method, url, baseURL, data, headers }) {
    const request = { url, server: baseURL, body: data && JSON.parse(data), at: time.now() };
    phone.requests.push({ ...request, authorization: headers.Authorization, headers });
    const fault = (phone.radio ? phone.network(request) : FAULTS.noRoute) ?? {};
    if (fault.lose === 'at once') throw new Error('Network Error');
    if (fault.lose === 'request') return never();
    await time.sleep(fault.requestDelay);
    if (fault.reply) {
      const stamp = fault.isOurs && { [SERVER_TIME_HEADER]: new Date(time.now()).toISOString() };
      return { headers: { ...stamp }, ...fault.reply };
    }
    const reply = await venue.inject({ method, url, headers: headers.toJSON(), payload: data });
    if (fault.lose === 'reply') return never();
    await time.sleep(fault.replyDelay);
    if (fault.replaceReply) return { headers: {}, ...fault.replaceReply };
    const body = fault.edit ? JSON.stringify(fault.edit(reply.json())) : reply.body;
    return { status: reply.statusCode, headers: reply.headers, data: body };
  }

  return {
    newId: randomUUID,
    clock: {
      wall: () => time.now() + phone.clockError,
      monotonic: () => time.now() - bootedAt - phone.timeAsleep,
      after: (delay, action) => time.after(delay, () => run.alive && action()),
    },
    disk: Object.fromEntries(
      ['getAllKeys', 'getMany', 'setMany', 'removeMany'].map((name) => [name, diskCall(name)]),
    ),
    keychain: {
      load: () =>
        deviceCall('keychain', async () => {
          if (phone.keychainFails) throw new Error('The keychain is locked.');
          return phone.credentials;
        }),
      save: (value) => deviceCall('keychain', async () => void (phone.credentials = value)),
      clear: () => deviceCall('keychain', async () => void (phone.credentials = null)),
    },
    feedback: { play: (kind) => phone.play(kind) },
    adapter: (config) =>
      deviceCall(config.url, async () => {
        config.signal.throwIfAborted();
        const aborted = new Promise((_, reject) => config.signal.addEventListener('abort', reject));
        return Promise.race([send(config), aborted]);
      }).then((reply) => {
        const { url, data: request } = config;
        phone.onHeard?.({ url, request, status: reply.status, data: reply.data });
        return reply;
      }),
    listenToRoom: (room) => createFakeSocket(phone, venue, run, room),
    watchRadio: (onChange) => void (run.onRadio = onChange),
    watchForeground: (onChange) => void (run.onForeground = onChange),
  };
}
