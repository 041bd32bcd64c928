/**
 * The options of a slow test that repeats a flow of `npm test` with other inputs, in a
 * browser or for longer. It runs when its suite is named, or with "all".
 */
export const SWEEP = {
  skip: !process.env.CHECKIN_TEST_SWEEPS && 'a sweep: run npm test -- all',
};
