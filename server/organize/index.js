/** The organizer's page: plain forms, rendered here, over the functions that the command also calls. */
import { fileURLToPath } from 'node:url';
import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { identifyOrganizer, PAGE_PATH } from '../domain/events/organizers.js';
import { eventOf } from '../domain/organizerApi/setUp.js';
import { messageOf, refuseUnknownAddress, statusOf } from '../http/errorReplies.js';
import { readPlatformStatus } from '../platforms/status.js';
import { Refusal } from '../refusal.js';
import { attendancePages } from './attendance.js';
import { doorPages } from './doors.js';
import { eventListPages, eventPages } from './events.js';
import { guestPages } from './guests.js';
import { listPages } from './list.js';
import { entrancePages, organizerPages, SESSION_COOKIE } from './organizers.js';
import { beginVisit, pagesOf, show, visitOf } from './pages.js';
import { ticketPages } from './tickets.js';
import { createUploads } from './uploads.js';
import { volunteerPages } from './volunteers.js';

/** @import {FastifyInstance, FastifyRequest} from 'fastify' */

/**
 * @typedef {object} PageOptions
 * @property {import('../http/app.js').Context} context
 * @property {(error: unknown) => void} onError
 * @property {import('./volunteers.js').Doors} [doors]
 */

const SELF = ["'self'"];
const NONE = ["'none'"];
const CONTENT_SECURITY_POLICY = {
  defaultSrc: NONE,
  scriptSrc: SELF,
  styleSrc: SELF,
  imgSrc: [...SELF, 'data:'],
  connectSrc: SELF,
  formAction: SELF,
  baseUri: NONE,
  frameAncestors: NONE,
};

/**
 * Browsers say where a form was sent from, and no other site can make them lie. Those that say only
 * the origin are believed if it is this host.
 * @param {FastifyRequest} request
 */
function isFromOwnPage({ headers: { origin = '', host, 'sec-fetch-site': site } }) {
  return URL.canParse(origin) && (site ? site === 'same-origin' : new URL(origin).host === host);
}

/**
 * @param {FastifyInstance} site
 * @param {PageOptions} options
 */
export async function organizePage(site, { context, onError, doors = {} }) {
  const { db } = context;
  await site.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    xFrameOptions: { action: 'deny' },
    // With "no-referrer", a browser would not name its origin to this site either.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: false,
  });
  await site.register(cookie);
  site.removeAllContentTypeParsers();
  await site.register(formBody, { parser: (text) => ({ form: new URLSearchParams(text) }) });
  await site.register(staticFiles, {
    root: fileURLToPath(new URL('assets', import.meta.url)),
    prefix: '/assets',
    wildcard: false,
    decorateReply: false,
  });

  site.decorateRequest('visit', null);
  site.addHook('onRequest', async (request, reply) => {
    beginVisit(context, request, reply.header('cache-control', 'no-store'));
    if (request.method !== 'POST' || isFromOwnPage(request)) return;
    throw new Refusal('forbidden', 'That form was not sent from this site, so nothing was done.');
  });
  site.setErrorHandler((/** @type {Error} */ error, request, reply) => {
    const status = statusOf(error);
    if (status >= 500) onError(error);
    if (!visitOf(request)) beginVisit(context, request, reply);
    reply.code(status).removeHeader('content-disposition');
    return show(visitOf(request), 'problem', { message: messageOf(error) });
  });
  site.all('/*', refuseUnknownAddress);

  entrancePages(pagesOf(site));
  await site.register(async (own) => {
    own.addHook('onRequest', async (request, reply) => {
      const visit = visitOf(request);
      const token = request.cookies[SESSION_COOKIE] ?? '';
      const organizer = await identifyOrganizer(db, token, visit.now);
      if (!organizer) return reply.redirect(`${PAGE_PATH}/sign-in`, 303);
      visit.organizer = organizer;
    });
    organizerPages(pagesOf(own), doors);
    eventListPages(pagesOf(own));

    await own.register(
      async (ofEvent) => {
        ofEvent.addHook('onRequest', async (request) => {
          const visit = visitOf(request);
          visit.event = await eventOf(db, visit.organizer.orgId, visit.params.eventId);
          visit.platform = await readPlatformStatus(db, visit.event.id);
          visit.base = `${PAGE_PATH}/events/${visit.event.id}`;
        });
        const uploads = createUploads(db, onError);
        const pages = pagesOf(ofEvent);
        eventPages(pages, uploads);
        doorPages(pages);
        guestPages(pages, uploads);
        ticketPages(pages, uploads);
        volunteerPages(pages, doors);
        attendancePages(pages);
        await ofEvent.register(listPages, { uploads });
      },
      { prefix: '/events/:eventId' },
    );
  });
}
