import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

/** Runs in the page. As in Safari, a page's first lock is granted only after a real gesture. */
function lockAsSafari() {
  let touched = false;
  addEventListener('pointerdown', () => (touched = true), true);
  window.locks = [];
  navigator.permissions.query = async () => Object.assign(new EventTarget(), { state: 'prompt' });
  navigator.wakeLock.request = async () => {
    if (!touched || window.savingPower) throw new DOMException('Denied', 'NotAllowedError');
    const lock = Object.assign(new EventTarget(), {
      release() {
        lock.released = true;
        lock.dispatchEvent(new Event('release'));
      },
    });
    window.locks.push(lock);
    return lock;
  };
}

describeInBrowser('keeping the screen on in a browser', (venue) => {
  const ASKS = 'Tap once to keep the screen on';
  const HINT = 'Hold a ticket’s code in view';

  async function door() {
    const phone = await venue.door(await venue.addEvent(), {
      permissions: ['camera'],
      prepare: lockAsSafari,
    });
    const holds = (count) =>
      phone.page.waitForFunction(
        (wanted) => window.locks.filter(({ released }) => !released).length === wanted,
        count,
      );
    await holds(1);
    return { ...phone, holds };
  }

  it('holds the lock on Scan only', async () => {
    const phone = await door();
    await phone.tap('tab-history');
    await phone.holds(0);
    await phone.tap('tab-scan');
    await phone.holds(1);
  });

  it('asks again for a lock that the system took away', async () => {
    const phone = await door();
    await phone.page.evaluate(() => window.locks.at(-1).release());
    await phone.holds(1);
  });

  it('asks for a tap after a reload, and takes the lock with it', async () => {
    const phone = await door();
    await phone.page.reload();
    await phone.page.getByText(ASKS).click();
    await phone.holds(1);
    await phone.sees(HINT);
  });

  it('asks for no tap where the lock is forbidden', async () => {
    // Permitting the camera alone forbids everything else.
    const phone = await venue.door(await venue.addEvent(), { permissions: ['camera'] });
    await phone.sees(HINT);
  });

  it('stops asking for taps that do not help', async () => {
    const phone = await door();
    await phone.page.reload();
    await phone.page.evaluate(() => (window.savingPower = true));
    await phone.page.getByText(ASKS).click();
    await phone.sees(HINT);
  });
});
