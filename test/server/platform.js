import { addOrg } from '../../server/domain/events/orgs.js';
import { addKey } from '../../server/domain/people/keys.js';
import { client, HOUR, iso } from './harness.js';

/** An organization's platform, which has only a key. Each call gives `{status, headers, body}`. */
export async function connectPlatform({ db, url, now }, ownOrgId) {
  const orgId = ownOrgId ?? (await addOrg(db, 'Riverside Arts'));
  const key = await addKey(db, { orgId }, now());
  const { call } = client(url, { token: key });
  const gala = {
    name: 'Spring Gala',
    startsAt: iso(now() + HOUR),
    endsAt: iso(now() + 5 * HOUR),
    timezone: 'Europe/Berlin',
  };
  return {
    orgId,
    key,
    gala,
    get: (path) => call('GET', `/organizer${path}`),
    post: (path, body) => call('POST', `/organizer${path}`, body),
    put: (path, body) => call('PUT', `/organizer${path}`, body),
    remove: (path, body) => call('DELETE', `/organizer${path}`, body),
    push: (event, tickets) => call('POST', `/organizer/events/${event}/tickets`, { tickets }),
    scans: (event, after) =>
      call('GET', `/organizer/events/${event}/scans${after ? `?after=${after}` : ''}`),
  };
}

const TABLES = [
  'orgs',
  'events',
  'sessions',
  'users',
  'assignments',
  'tickets',
  'scans',
  'entries',
  'invitations',
  'commits',
];

/** Every record, to show that a call changed none. */
export const readEverything = (db) =>
  Promise.all(TABLES.map((table) => db.all(`SELECT * FROM ${table} ORDER BY 1, 2`)));
