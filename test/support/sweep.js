/**
 * The options of a slow test that repeats a flow of `npm test` with other inputs, in another
 * browser or for longer.
 */
export const SWEEP = {
  skip: !process.env.CHECKIN_TEST_SWEEPS && 'a sweep: run npm test -- all',
};
