/** pretix, in both directions. */
import { RIGHTS } from './api.js';
import { isSame, writing } from './checkIns.js';
import { inspect, listEvents, locate } from './connecting.js';
import { countOrders, readPage } from './orders.js';
import { readSetUp } from './setUp.js';

/** @type {import('../adapters.js').Adapter} */
export const pretix = {
  title: 'pretix',
  summary: 'follow a pretix event, series or organizer, and send it the check-ins',
  options: [
    ['--date <date>', 'only this date of a series, such as 2027-06-12 or 2027-06-12T19:30'],
    ['--yes', 'admit tickets that pretix would first exchange for a wristband or card'],
  ],
  locate,
  tokenAdvice: ({ api, organizer }) =>
    `Make a token at ${new URL(api).origin}/control/organizer/${organizer}/teams: open a team that has the events, and add one under "API tokens". ${RIGHTS}`,
  tokenScheme: 'Token',
  accountOf: ({ account }) => account,
  allowance: { calls: 180, per: 60_000, burst: 20 },
  pollEvery: 2000,
  overlap: 3000,
  inspect,
  listEvents,
  readSetUp,
  readPage,
  countOrders,
  isSame,
  writing,
};
