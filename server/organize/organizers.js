/** Signing in and out, and inviting and removing other organizers. */
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import {
  acceptOrganizerLink,
  inviteOrganizer,
  LINK_DAYS,
  PAGE_PATH,
  readOrganizerLink,
  signInOrganizer,
} from '../domain/events/organizers.js';
import { checkOrgName } from '../domain/events/orgs.js';
import { shutOut } from '../domain/people/assignments.js';
import { PASSWORD_MIN_LENGTH } from '../domain/people/passwords.js';
import { signOut } from '../domain/people/signIn.js';
import { checkDisplayName, checkEmail, checkPassword } from '../domain/people/staff.js';
import { organizersOf } from '../domain/reports/organization.js';
import { readField, setCookie, show } from './pages.js';
import { addressFor, colleagueOf } from './volunteers.js';

/** @import {Pages, Visit} from './pages.js' */

export const SESSION_COOKIE = 'organizer';

/** @type {(visit: Visit, token: string) => import('./pages.js').Done} */
function enter(visit, token) {
  setCookie(visit, SESSION_COOKIE, token, TOKEN_LIFETIME / 1000);
  return { to: PAGE_PATH };
}

/**
 * The only pages that need no sign-in.
 * @param {Pages} pages
 */
export function entrancePages({ page }) {
  page(
    '/sign-in',
    'signIn',
    () => ({}),
    async (visit) => {
      const attempt = { email: visit.text('email'), password: visit.text('password') };
      return enter(visit, await signInOrganizer(visit.db, attempt, visit.clock));
    },
  );

  page(
    '/join/:secret',
    'join',
    async ({ db, params, now }) => ({
      ...(await readOrganizerLink(db, params.secret, now)),
      shortest: PASSWORD_MIN_LENGTH,
    }),
    async (visit) => {
      const { db, params, form, now } = visit;
      const person = {
        secret: params.secret,
        orgName: form.has('orgName') ? readField(visit, 'orgName', checkOrgName) : '',
        displayName: readField(visit, 'name', checkDisplayName),
        email: readField(visit, 'email', checkEmail),
        password: readField(visit, 'password', checkPassword),
      };
      return enter(visit, await acceptOrganizerLink(db, person, now));
    },
  );
}

/**
 * @param {Pages} pages
 * @param {import('./volunteers.js').Doors} doors
 */
export function organizerPages({ page, button, question }, doors) {
  const to = `${PAGE_PATH}/organizers`;

  button(
    '/sign-out',
    () => PAGE_PATH,
    async (visit) => {
      await signOut(visit.db, visit.organizer.tokenHash);
      setCookie(visit, SESSION_COOKIE, '', 0);
      return { to: `${PAGE_PATH}/sign-in`, notice: 'You are signed out.' };
    },
  );

  const load = async (/** @type {Visit} */ { db, organizer }) => ({
    organizers: await organizersOf(db, organizer.orgId),
    days: LINK_DAYS,
  });
  page('/organizers', 'organizers', load, async (visit) => {
    const { db, organizer, now } = visit;
    const path = await inviteOrganizer(
      db,
      { orgId: organizer.orgId, invitedBy: organizer.id },
      now,
    );
    const link = addressFor(visit, doors) + path;
    return show(visit, 'organizers', { ...(await load(visit)), link });
  });

  question(
    '/organizers/:userId/remove',
    async (visit) => ({
      title: `Remove ${(await colleagueOf(visit)).displayName}?`,
      text: 'They are signed out everywhere, and lose this page and every door. Their scans stay.',
      yes: 'Remove organizer',
      back: to,
    }),
    async (visit) => {
      const { id, displayName } = await colleagueOf(visit);
      await shutOut(visit.db, id, visit.now);
      return { to, notice: `${displayName} is no longer an organizer.` };
    },
  );
}
