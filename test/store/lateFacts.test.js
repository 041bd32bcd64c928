/** What was still on another phone when a door gave its answer. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { undoScan } from '../../src/redux/scan/writer.js';
import { conflictOf } from '../../rules/conflict.js';
import { choosePeople } from '../../src/redux/scan/choices.js';
import { codeTyped } from '../../src/redux/scan/pacing.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { openVenue } from '../support/venue.js';

const conflictsOn = (phone) => selectConflicts(phone.state).map(conflictOf);

const WAYS_OUT = {
  exit: (other) => other.scan('GUEST-1'),
  undo: (other, green) => other.do(undoScan, green.scanId),
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`a guest who is refused while their ${way} is on an offline phone is a conflict, until they are in`, async () => {
    const venue = await openVenue({ doors: { side: { exit: way === 'exit' } } });
    const [door, other] = [await venue.openDoor(), await venue.openDoor({ door: venue.sideDoor })];
    const step = async (act) => (await venue.time.advance(5000), act());
    const green = await (way === 'exit' ? door : other).scan('GUEST-1');
    assert.equal(await step(() => door.result('GUEST-1')), 'duplicate');
    other.setRadio(false);
    await step(() => leave(other, green));
    const refusal = await step(() => door.scan('GUEST-1'));

    await step(() => other.reconnect());
    await venue.time.advance(1000);
    assert.deepEqual(
      selectConflicts(door.state).map(({ id }) => id),
      [refusal.scanId],
    );
    assert.deepEqual(conflictsOn(door), ['turned_away']);
    assert.equal(await step(() => door.result('GUEST-1')), 'admitted');
    assert.deepEqual(
      (await venue.scans()).filter(({ conflict }) => conflict),
      [],
    );
  });
}

for (const [who, partySize, rules] of [
  ['at a re-entry door', 1, { reentry: true }],
  ['of a party', 4, {}],
]) {
  test(`"turned away" settles once a guest ${who} is in`, async () => {
    const venue = await openVenue({ doors: { main: rules, side: rules } });
    const [door, other] = [await venue.openDoor(), await venue.openDoor({ door: venue.sideDoor })];
    door.setRadio(false);
    await venue.sell({ code: 'LATE-SALE', partySize });
    await door.scan('LATE-SALE');
    await door.reconnect();
    assert.deepEqual(conflictsOn(door), ['turned_away']);

    await venue.time.advance(5000);
    other.call(codeTyped, 'LATE-SALE');
    other.call(choosePeople, 1);
    await venue.time.advance(3000);
    assert.deepEqual(conflictsOn(door), []);
  });
}
