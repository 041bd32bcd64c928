import { createApi } from './api.js';

/** @typedef {{server: string, token?: string, orgId?: string}} Target */

/**
 * The one owner of the connection to the server. `api` is a new object for each sign-in, so
 * a flow can tell by comparing it that the user has changed meanwhile.
 * @param {Omit<Parameters<typeof createApi>[0], keyof Target | 'report'>} services
 */
export function createLink(services) {
  /** @type {import('./api.js').Api | null} */
  let api = null;
  /** @type {Parameters<typeof createApi>[0]['report']} */
  let report = () => null;
  /**
   * For calls outside a sign-in.
   * @param {Target} target
   */
  const to = ({ server, token, orgId }) =>
    createApi({ ...services, server, token, orgId, report: () => report() });

  return {
    to,
    get api() {
      return api;
    },
    /** @param {Required<Target>} credentials */
    open(credentials) {
      api = to(credentials);
    },
    /** @param {typeof report} read Gives what the phone says of itself with its calls. */
    reportWith(read) {
      report = read;
    },
    close() {
      api = null;
    },
  };
}
