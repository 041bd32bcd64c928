import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Time that moves only when told to, and only once all real work has come to rest. `beforeMoving`
 * runs whenever it is told to.
 */
export function createVirtualTime(start, beforeMoving = () => {}) {
  let now = start;
  let busy = 0;
  /** Sorted by when they are due. */
  const timers = [];

  async function settle() {
    do await nextTurn();
    while (busy > 0);
  }

  function after(delay, run) {
    const timer = { due: now + delay, run };
    timers.splice(timers.findLastIndex(({ due }) => due <= timer.due) + 1, 0, timer);
    return () => {
      if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
    };
  }

  async function fireNext() {
    const timer = timers.shift();
    now = Math.max(now, timer.due);
    timer.run();
    await settle();
  }

  return {
    now: () => now,
    after,
    sleep: (delay) => new Promise((resolve) => (delay ? after(delay, resolve) : resolve())),
    /** Holds time still while real work, such as the server's, is under way. */
    async hold(work) {
      busy += 1;
      try {
        return await work;
      } finally {
        busy -= 1;
      }
    },
    async advance(duration) {
      const end = now + duration;
      await beforeMoving();
      await settle();
      while (timers[0]?.due <= end) await fireNext();
      now = end;
    },
    /** Lets time pass until `isDone`, and fails if that takes more than five minutes. */
    async until(isDone) {
      const limit = now + 5 * 60_000;
      await beforeMoving();
      await settle();
      while (!isDone()) {
        if (!(timers[0]?.due <= limit)) throw new Error(`Never came true: ${isDone}`);
        await fireNext();
      }
    },
    /** Lets time pass until `promise` resolves. */
    async finish(promise) {
      let done = false;
      const watched = Promise.resolve(promise).finally(() => (done = true));
      await this.until(() => done);
      return watched;
    },
    /** Moves on with nothing running meanwhile, as for phones that are switched off. */
    skip(duration) {
      now += duration;
    },
    dropTimers() {
      timers.length = 0;
    },
  };
}
