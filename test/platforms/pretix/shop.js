/** What an organizer does in pretix, through its own API and back office. */
import { randomUUID } from 'node:crypto';
import { DAYTIME_ZONE } from '../../support/daytime.js';

const HOUR = 60 * 60 * 1000;
const iso = (time) => new Date(time).toISOString();

/**
 * Makes an event that is on now, with the products Regular, VIP and T-shirt, and one list for all.
 * @param {string} url pretix's address.
 * @param {object} [fields] Of the event.
 */
export async function openShop(url, fields) {
  const slug = `e${randomUUID().slice(0, 8)}`;

  async function request(method, path, body) {
    const response = await fetch(`${url}/api/v1/organizers/hall/${path}`, {
      method,
      headers: { authorization: 'Token admin-token', 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { ok: response.ok, text, body: text.startsWith('{') ? JSON.parse(text) : null };
  }
  async function api(method, path, body) {
    const answer = await request(
      method,
      path === null ? 'events/' : `events/${slug}/${path}`,
      body,
    );
    if (!answer.ok)
      throw new Error(`pretix refused ${method} ${path}: ${answer.text.slice(0, 300)}`);
    return answer.body;
  }

  await api('POST', null, {
    name: { en: `Gala ${slug}` },
    slug,
    currency: 'EUR',
    timezone: DAYTIME_ZONE,
    location: { en: 'Town Hall\n1 Market Square' },
    date_from: iso(Date.now()),
    date_to: iso(Date.now() + 6 * HOUR),
    ...fields,
  });
  const addProduct = async (name, more) =>
    (
      await api('POST', 'items/', {
        name: { en: name },
        default_price: '10',
        admission: true,
        ...more,
      })
    ).id;
  const addList = async (name, more) =>
    (await api('POST', 'checkinlists/', { name, all_products: !more?.limit_products, ...more })).id;
  const [regular, vip] = [await addProduct('Regular'), await addProduct('VIP')];
  const addQuota = (more) =>
    api('POST', 'quotas/', { name: 'Hall', items: [regular, vip], variations: [], ...more });
  if (!fields?.has_subevents) await addQuota();

  return {
    slug,
    address: `${url}/control/event/hall/${slug}/`,
    api,
    addProduct,
    addList,
    addQuota,
    /** Adds a date to a series. */
    async addDate(at, more) {
      const date = { name: { en: 'Hamlet' }, date_from: iso(at), active: true, meta_data: {} };
      return (await api('POST', 'subevents/', { ...date, ...more })).id;
    },
    regular,
    vip,
    shirt: await addProduct('T-shirt', { admission: false }),
    list: await addList('Entrance'),

    /** Gives the positions of a new order, which is paid unless `order` says otherwise. */
    async sell(positions = [{}], order = {}) {
      const made = await api('POST', 'orders/', {
        status: 'p',
        payment_provider: 'manual',
        force: true,
        positions: positions.map((position) => ({ item: regular, price: '10', ...position })),
        ...order,
      });
      return made.positions;
    },

    /** A scan with pretix's own app. It gives `ok`, or pretix's reason. */
    async scan(secret, list, more) {
      const { body } = await request('POST', 'checkinrpc/redeem/', {
        secret,
        lists: [list],
        ...more,
      });
      return body.reason ?? body.status;
    },
    annul: (nonce, list) => request('POST', 'checkinrpc/annul/', { nonce, lists: [list] }),

    /** A position's standing check-ins, oldest first. */
    checkins: async ({ id }) =>
      (await api('GET', `orderpositions/${id}/?include_canceled_positions=true`)).checkins.sort(
        (a, b) => a.id - b.id,
      ),

    /** The back office's "Delete all check-ins of selected attendees", which the API lacks. */
    async revert({ id }, list) {
      const cookies = new Map();
      async function visit(path, form) {
        const response = await fetch(url + path, {
          redirect: 'manual',
          method: form ? 'POST' : 'GET',
          headers: { cookie: [...cookies].map((pair) => pair.join('=')).join('; ') },
          body:
            form &&
            new URLSearchParams({ ...form, csrfmiddlewaretoken: cookies.get('pretix_csrftoken') }),
        });
        for (const cookie of response.headers.getSetCookie())
          cookies.set(...cookie.split(';')[0].split('='));
        if (response.status >= 400)
          throw new Error(`The back office gave ${response.status} at ${path}.`);
      }
      await visit('/control/login');
      await visit('/control/login', { email: 'admin@example.com', password: 'admin-password' });
      await visit(`/control/event/hall/${slug}/checkinlists/${list}/bulk_action`, {
        checkin: id,
        revert: 'true',
      });
    },
  };
}
