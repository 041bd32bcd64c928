/** A phone at a door, with a camera that a test holds codes in front of. */
import { test } from 'node:test';
import { isGreen } from '../../rules/verdict.js';
import { listOptions } from '../../src/redux/scan/choices.js';
import { selectChoice } from '../../src/redux/scan/options.js';
import { codesRead } from '../../src/redux/scan/pacing.js';
import { guests, openVenue } from '../support/venue.js';

export const TICKETS = [
  ...guests(20),
  { code: 'REFUNDED', status: 'refunded' },
  { code: 'FAMILY-4', holderName: 'Okafor', partySize: 4 },
];

export async function atDoor({ tickets = TICKETS, barcode, doors, network } = {}) {
  const venue = await openVenue({ tickets, doors, barcode });
  const phone = await venue.openDoor(network && { network });
  return {
    venue,
    phone,
    results: () => phone.cards.map(({ result }) => result),
    names: () => phone.cards.map(({ holderName }) => holderName),
    /** The time from each card to the next. */
    gaps: () => phone.cards.slice(1).map(({ at }, index) => at - phone.cards[index].at),
    cue: () => phone.state.scanner.cue,
    choice: () => selectChoice(phone.state),
    options: () => phone.call(listOptions),
    /** Holds codes in front of the camera, at ten frames a second. */
    async show(texts, duration) {
      for (let held = 0; held < duration; held += 100) {
        phone.call(codesRead, texts);
        await venue.time.advance(100);
      }
    },
  };
}

/** Runs a test online, and offline after a restart. Both kinds of green are called `green`. */
export function inEveryState(name, run, options) {
  for (const offline of [false, true]) {
    test(`${name}, ${offline ? 'offline after a restart' : 'online'}`, async () => {
      const door = await atDoor(options);
      if (offline) {
        await door.venue.time.advance(5000);
        door.phone.setRadio(false);
        await door.phone.start();
      }
      const results = () => door.results().map((result) => (isGreen(result) ? 'green' : result));
      await run({ ...door, results });
    });
  }
}
