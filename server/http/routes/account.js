import { issueToken } from '../../domain/access.js';
import { deleteToken } from '../../db/tokens.js';
import { deleteUser, findUser, normalEmail } from '../../db/users.js';
import { HttpError } from '../httpError.js';
import { verifyPassword } from '../../domain/passwords.js';
import { createThrottle } from '../../domain/throttle.js';
import { toStaffUser } from '../wire.js';
import { callerOf, requireSignIn } from './caller.js';
import { LOGIN } from './schemas.js';

const wrongSignIn = () => new HttpError(401, 'Wrong e-mail or password');

/** @type {import('../app.js').Routes} */
export function accountRoutes(api, context) {
  const { db, now } = context;
  const throttled = createThrottle(now);

  api.post('/auth/login', { schema: { body: LOGIN } }, async (request) => {
    const { email, password } = /** @type {{email: string, password: string}} */ (request.body);
    const user = await findUser(db, email);
    // With the hash in it, an organizer can end a lock-out by setting a new password.
    const account = `${normalEmail(email)} ${user?.passwordHash}`;
    const isRight = await throttled(account, () => verifyPassword(password, user?.passwordHash));
    if (!user || !isRight) throw wrongSignIn();
    if (!user.orgActive) return { token: null, user: toStaffUser(user) };

    const token = await issueToken(db, user, now());
    if (!token) throw wrongSignIn();
    return { token, user: toStaffUser(user) };
  });

  api.register(async (leaving) => {
    // HTTP clients label an empty body in many ways, and these two calls have no use for one.
    leaving.removeAllContentTypeParsers();
    leaving.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
    leaving.addHook('onRequest', requireSignIn(context, { evenIfInactive: true }));

    leaving.post('/auth/logout', async (request, reply) => {
      await deleteToken(db, callerOf(request).tokenHash);
      return reply.code(204).send();
    });

    leaving.delete('/me', async (request, reply) => {
      await deleteUser(db, callerOf(request).userId);
      return reply.code(204).send();
    });
  });
}
