import { accountRoutes } from './account.js';
import { inviteRoutes } from './invite.js';
import { organizerRoutes } from './organizer/index.js';
import { scanRoutes } from './scans.js';
import { sessionRoutes } from './sessions.js';

/** @type {import('../app.js').Routes[]} */
export const API_ROUTES = [accountRoutes, inviteRoutes, sessionRoutes, scanRoutes, organizerRoutes];
