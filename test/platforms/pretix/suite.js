import { after, before, describe } from 'node:test';
import { openOffice, startRelay } from '../support.js';
import { NEEDS_PRETIX, startPretix } from './server.js';
import { openShop } from './shop.js';

export const TOKEN = 'door-token';
export const isRedeem = ({ url }) => url.pathname.endsWith('/redeem/');

/** A suite with a real pretix of its own, which is there once its tests run. */
export function describeWithPretix(name, define) {
  describe(`${name}, with a real pretix`, NEEDS_PRETIX, () => {
    const pretix = {};
    before(async () => Object.assign(pretix, await startPretix()));
    after(() => pretix.stop());

    /** An event with some tickets, connected through a relay, and a phone at its door. */
    async function night(t, size = 1) {
      const [shop, office] = await Promise.all([openShop(pretix.url), openOffice(t)]);
      const relay = await startRelay(t, pretix.url);
      const sold = await shop.sell(Array(size).fill({}));
      const event = await office.connect(
        TOKEN,
        'pretix',
        shop.address.replace(pretix.url, relay.url),
      );
      return { shop, office, relay, sold, event, phone: await event.phone('Entrance') };
    }

    define({ pretix, night });
  });
}
