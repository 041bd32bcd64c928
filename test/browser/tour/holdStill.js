/** Runs in the page. Stops the 2 s and 3 s timers, so that a card or a wait stays to be looked at. */
export function holdStill() {
  const { setTimeout: real } = window;
  window.setTimeout = (run, delay, ...rest) =>
    real(run, delay === 2000 || delay === 3000 ? 1e8 : delay, ...rest);
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}
