import { identifyKey } from '../../../domain/people/keys.js';
import { tokenHashOf } from '../caller.js';
import { setUpRoutes } from './setUp.js';
import { ticketRoutes } from './tickets.js';

export const ORGANIZER_PREFIX = '/organizer';

/** @type {import('../../app.js').Routes} */
export function organizerRoutes(api, context) {
  api.register(
    async (organizer) => {
      organizer.addHook('onRequest', async (request) => {
        const orgId = await identifyKey(context.db, tokenHashOf(request));
        request.setDecorator('caller', { orgId });
      });
      setUpRoutes(organizer, context);
      ticketRoutes(organizer, context);
    },
    { prefix: ORGANIZER_PREFIX },
  );
}
