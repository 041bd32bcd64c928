/**
 * A phone belongs to no server, so sign-in asks for the address.
 * @type {string | null}
 */
export const OWN_SERVER = null;
