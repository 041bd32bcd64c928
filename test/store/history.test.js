import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupOf } from '../../rules/conflict.js';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import {
  dismissConflicts,
  selectHistoryMixesDoors,
  selectListedHistory,
  selectListedOthers,
} from '../../src/redux/scan/history.js';
import {
  conflictsOpened,
  historyFiltered,
  historySearched,
} from '../../src/redux/scan/historyState.js';
import {
  selectOthersConflicts,
  selectOthersProgress,
  selectTurnedAwayElsewhere,
  selectTurnedAwayUnnamed,
} from '../../src/redux/scan/othersConflicts.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { settleConflict } from '../../src/redux/sync/loop.js';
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

  await phone.do(dismissConflicts, [selectConflicts(phone.state)[0].id]);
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
  await phones[0].do(refreshSessions);
  const groups = phones.flatMap(({ rows }) => rows.map(groupOf));
  const count = (name) => groups.filter((group) => group === name).length;
  assert.deepEqual(['admitted', 'duplicate', 'rejected'].map(count), [1, 1, 6]);
  assert.deepEqual(phones[0].state.sessions.active.shown, {
    admitted: 1,
    duplicate: 1,
    rejected: 6,
  });
});

test("a search covers all of the user's doors, and exits have a filter of their own", async () => {
  const venue = await openVenue({ doors: { side: { exit: true } } });
  const phone = await venue.openDoor();
  await scanAll(venue, phone, ['GUEST-1', 'GUEST-2']);
  await phone.choose(venue.sideDoor);
  await scanAll(venue, phone, ['GUEST-1']);
  assert.deepEqual(shown(phone), ['GUEST-1']);
  phone.dispatch(historySearched('guest'));
  assert.deepEqual(shown(phone), ['GUEST-1', 'GUEST-2', 'GUEST-1']);
  assert.equal(selectHistoryMixesDoors(phone.state), true);
  phone.dispatch(historyFiltered('left'));
  assert.deepEqual(shown(phone), ['GUEST-1']);
  phone.dispatch(historyFiltered('admitted'));
  assert.deepEqual(shown(phone), ['GUEST-2', 'GUEST-1']);
});

/** A lead on Scan, and a phone at their other door that has turned a late sale away. */
async function withTurnedAwayGuest() {
  const venue = await openVenue({ tickets: guests(20) });
  const lead = await venue.openDoor({ user: venue.lead });
  const phone = await venue.openDoor({ door: venue.sideDoor });
  phone.setRadio(false);
  await venue.sell({ code: 'LATE-SALE-X9K2', holderName: 'Lata Sale' });
  await phone.scan('LATE-SALE-X9K2');
  await phone.reconnect();
  return { venue, lead, phone };
}
const heardBy = (lead) => selectTurnedAwayElsewhere(lead.state).map(({ holderName }) => holderName);

test("a lead at a busy door hears of another phone's turned-away guest, until they are in", async () => {
  const { venue, lead, phone } = await withTurnedAwayGuest();
  for (let n = 0; n < 4; n += 1) {
    await phone.scan(`GUEST-${n}`);
    await venue.time.advance(1000);
  }
  assert.deepEqual(heardBy(lead), ['Lata Sale']);
  assert.equal(selectConflicts(phone.state).length, 1);

  assert.equal(await lead.result('LATE-SALE-X9K2'), 'admitted');
  await venue.time.advance(4000);
  assert.deepEqual([heardBy(lead), selectConflicts(phone.state)], [[], []]);
});

test('a lead finds that guest by the ending or the whole of the code, and settles it for all', async () => {
  const { venue, lead, phone } = await withTurnedAwayGuest();
  await venue.time.advance(4000);
  const under = (query) => {
    lead.dispatch(conflictsOpened());
    lead.dispatch(historySearched(query));
    return selectListedOthers(lead.state).map(({ scanId }) => scanId);
  };
  const [{ id }] = selectConflicts(phone.state);
  for (const query of ['x9k2', '9K2', 'LATE-SALE-X9K2', 'lata'])
    assert.deepEqual(under(query), [id]);
  assert.deepEqual(under('x9k3'), []);

  assert.equal(await lead.do(settleConflict, id), null);
  await venue.time.advance(4000);
  assert.deepEqual([under(''), selectConflicts(phone.state)], [[], []]);
});

test('after a restart offline a lead still knows that a guest was turned away', async () => {
  const { venue, lead } = await withTurnedAwayGuest();
  await venue.time.advance(4000);
  assert.equal(selectTurnedAwayUnnamed(lead.state), 0);
  lead.setRadio(false);
  await lead.start();
  await venue.time.advance(4000);
  assert.deepEqual(
    [selectTurnedAwayUnnamed(lead.state), selectOthersProgress(lead.state)],
    [1, 'failed'],
  );
});

test("a closed door's conflicts leave a lead's banner, and stay in History", async () => {
  const { venue, lead } = await withTurnedAwayGuest();
  await venue.time.advance(1000);
  await venue.closeAt(venue.sideDoor);
  await venue.time.advance(7000);
  assert.deepEqual(heardBy(lead), []);
  lead.dispatch(conflictsOpened());
  const listed = selectListedOthers(lead.state).map((one) => [one.holderName, one.doorLabel]);
  assert.deepEqual(listed, [['Lata Sale', 'Side door']]);
});

test('a scanner hears of no conflicts of others, and uploads no conflict again', async () => {
  const { venue, phone } = await withTurnedAwayGuest();
  const other = await venue.openDoor({ door: venue.sideDoor });
  phone.requests.length = 0;
  await venue.time.advance(120_000);
  assert.deepEqual([selectOthersConflicts(other.state), phone.sent('/batch')], [[], []]);
});

test("an erased guest and a deleted volunteer leave a lead's banner", async () => {
  const { venue, lead } = await withTurnedAwayGuest();
  const names = () =>
    selectTurnedAwayElsewhere(lead.state).map((one) => [one.holderName, one.staff]);
  await venue.time.advance(3000);
  assert.deepEqual(names(), [['Lata Sale', 'Sam Scanner']]);
  await eraseTicket(venue.db, { eventId: venue.eventId, code: 'LATE-SALE-X9K2' }, venue.time.now());
  await venue.time.advance(3000);
  assert.deepEqual(names(), [['', 'Sam Scanner']]);
  await deleteAccount(venue.db, venue.scanner.id);
  await venue.time.advance(3000);
  assert.deepEqual(names(), [['', null]]);
});
