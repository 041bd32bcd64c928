import { acceptInvitation } from '../../domain/people/invitations.js';
import { toStaffUser } from '../wire.js';
import { object, STRING } from './schemas.js';

const SCHEMA = {
  summary: 'Accept an invitation, which signs its new account in',
  body: object({
    invite: { ...STRING, description: 'What follows #invite= in the link.' },
    displayName: STRING,
  }),
};

/** @type {import('../app.js').Routes} */
export function inviteRoutes(api, { db, now }) {
  api.post('/auth/invite', { schema: SCHEMA }, async (request) => {
    const body = /** @type {{invite: string, displayName: string}} */ (request.body);
    const { token, user } = await acceptInvitation(db, body, now());
    return { token, user: toStaffUser(user) };
  });
}
