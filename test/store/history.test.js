import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupOf } from '../../rules/conflict.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import {
  conflictsOpened,
  dismissConflicts,
  historyFiltered,
  historySearched,
  selectHistoryMixesDoors,
  selectListedHistory,
} from '../../src/redux/scan/history.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { guests, openVenue } from '../support/venue.js';

const shown = (phone) => selectListedHistory(phone.state).map(({ code }) => code);

async function scanAll(venue, phone, codes) {
  for (const code of codes) {
    await phone.scan(code);
    await venue.time.advance(1);
  }
}

test('History is narrowed by its filter, and by words in any order, case or accents', async () => {
  const zoe = { code: 'TICKET-Z', holderName: 'Zoë Ångström', note: 'Table 14' };
  const venue = await openVenue({ tickets: [...guests(2), zoe] });
  const phone = await venue.openDoor();
  await scanAll(venue, phone, ['GUEST-1', 'TICKET-Z', 'NO-SUCH', 'TICKET-Z']);
  const under = (filter, query) => {
    phone.dispatch(historyFiltered(filter));
    phone.dispatch(historySearched(query));
    return shown(phone);
  };
  assert.deepEqual(under('all', ''), ['TICKET-Z', 'NO-SUCH', 'TICKET-Z', 'GUEST-1']);
  assert.deepEqual(under('rejected', ' '), ['NO-SUCH']);
  assert.deepEqual(under('all', 'angs ZOE'), ['TICKET-Z', 'TICKET-Z']);
  assert.deepEqual(under('admitted', 'table 14'), ['TICKET-Z']);
  assert.deepEqual(under('all', 'guest-1'), ['GUEST-1']);
});

test('after a change of door, History still has the rows that are queued', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.setRadio(false);
  await phone.scan('GUEST-2');
  assert.equal(selectHistoryMixesDoors(phone.state), false);
  await phone.choose(venue.sideDoor);
  assert.deepEqual([shown(phone), selectHistoryMixesDoors(phone.state)], [['GUEST-2'], true]);
});

test('the banner opens the conflicts, turned-away guests first, to be dismissed one by one', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await venue.sell({ code: 'SOLD-LATE' });
  await venue.setStatus('GUEST-1', 'refunded');
  await scanAll(venue, phone, ['SOLD-LATE', 'GUEST-1', 'GUEST-2']);
  await phone.reconnect();
  phone.dispatch(historySearched('an old search'));
  phone.dispatch(conflictsOpened());
  assert.deepEqual(shown(phone), ['SOLD-LATE', 'GUEST-1']);

  await phone.do(dismissConflicts([selectConflicts(phone.state)[0].id]));
  assert.deepEqual(shown(phone), ['SOLD-LATE', 'GUEST-1']);
  await phone.start();
  assert.deepEqual(
    selectConflicts(phone.state).map(({ code }) => code),
    ['GUEST-1'],
  );
});

test("a lead's counts equal the phones' History, reads that needed no call included", async () => {
  const venue = await openVenue();
  const phones = [await venue.openDoor({ user: venue.lead }), await venue.openDoor()];
  for (const phone of phones) {
    await scanAll(venue, phone, ['GUEST-1', 'NO-SUCH', 'EV:other|GUEST-2', '12']);
  }
  await phones[0].do(refreshSessions());
  const groups = phones.flatMap(({ rows }) => rows.map(groupOf));
  const count = (name) => groups.filter((group) => group === name).length;
  assert.deepEqual(['admitted', 'duplicate', 'rejected'].map(count), [1, 1, 6]);
  assert.deepEqual(phones[0].state.sessions.active.shown, {
    admitted: 1,
    duplicate: 1,
    rejected: 6,
  });
});
