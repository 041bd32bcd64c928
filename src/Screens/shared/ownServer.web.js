/** The page talks only to the server that it came from. */
export const OWN_SERVER = location.origin;
