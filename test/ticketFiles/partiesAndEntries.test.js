import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { seedScans } from '../support/server.js';
import { checkin, db, newEvent } from './command.js';
import { assertRefused, listWith, readField, readList, save } from './files.js';

const entriesOf = async (event) =>
  (await event.all('entries')).map((entries) =>
    entries
      .map(({ checkpoint, direction, people }) => `${checkpoint} ${direction} ${people}`.trim())
      .sort(),
  );

describe('a party', () => {
  test('is read unasked from "Party size", and a cell that gives none is refused', async () => {
    const sizes = await readField(
      'partySize',
      listWith('Party size', ['4', '2.0', '', '3 people']),
    );
    assert.deepEqual(sizes, [4, 2, 1, 3]);
    for (const cell of ['0', '2.5', '2 adults, 1 child', '501']) {
      await assertRefused(
        listWith('Party size', [cell]),
        /(no known number of people|1 to 500 people).*row 2/s,
      );
    }
  });

  test('may be a quantity, companions or several columns, as the organizer says', async () => {
    const list = 'Code,Guests,Children\nABC121,2,1\nABC122,,';
    await assertRefused(list, /"partySize=Guests".*"companions=Guests".*--ignore "Guests"/s);
    const sizesWith = (named) => readField('partySize', list, { named });
    assert.deepEqual(await sizesWith({ partySize: ['Guests'] }), [2, 1]);
    assert.deepEqual(await sizesWith({ companions: ['Guests'] }), [3, 1]);
    assert.deepEqual(await sizesWith({ partySize: ['Guests', 'Children'] }), [3, 1]);
  });

  test('comes in by parts, as "1 of 4" and then "3 of 4" say', async () => {
    const event = await newEvent();
    const list = (count) => `Code,Checked in\nABC121,${count} of 4\nABC122,0 of 2`;
    await event.import(list(1));
    assert.deepEqual(await event.all('partySize'), [4, 2]);
    assert.deepEqual(await entriesOf(event), [['in 1'], []]);
    for (const count of [3, 3]) await event.import(list(count));
    assert.deepEqual(await entriesOf(event), [['in 1', 'in 2'], []]);
  });
});

describe('a check-in', { concurrency: 3 }, () => {
  const SATURDAY = { doors: { side: { checkpoint: 'Saturday' } } };
  const inList = (name) => `Code,Check Ins\nABC121,"${name} (2025-03-04 07:00:00)"`;

  test("lands at the checkpoint that has its list's name", async () => {
    const event = await newEvent(SATURDAY);
    await event.import(inList('SATURDAY'));
    await event.import(inList('Saturday (2025-03-04 07:00:00), Main list'));
    assert.deepEqual(await entriesOf(event), [['Saturday in 1', 'in 1']]);
  });

  test('in another list is asked about, and may be no way in', async () => {
    const event = await newEvent();
    const list = inList('Wristband pickup');
    await assert.rejects(event.import(list), /"Wristband pickup=main".*"Wristband pickup=none"/s);
    await assert.rejects(
      event.import(list, '--checkpoint', 'Wristband pickup=Tent'),
      /no checkpoint "Tent"/,
    );
    await event.import(list, '--checkpoint', 'Wristband pickup=none');
    await event.import(list);
    assert.deepEqual(await entriesOf(event), [[]]);
  });

  test('with no list is asked about where the event has checkpoints', async () => {
    const event = await newEvent(SATURDAY);
    await assert.rejects(event.import('Code,Status\nABC121,Checked in'), /"Status=Saturday"/);
    const list = 'Code,Checked in\nABC121,yes';
    await assert.rejects(event.import(list), /"Checked in=Saturday"/);
    await event.import(list, '--checkpoint', 'Checked in=saturday');
    assert.deepEqual(await entriesOf(event), [['Saturday in 1']]);
  });

  test('of each day counts in a daily event', async () => {
    const event = await newEvent();
    await checkin('event', 'set', event.eventId, '--daily');
    const rows = ['04 10:00', '04 15:00', '05 10:00'].map((time) => `ABC121,2025-03-${time}`);
    await assert.rejects(event.import('Code,Checked in\nABC121,yes'), /no clear day/);
    await event.import(['Code,Checked in', rows[0]]);
    await event.import(['Code,Checked in', ...rows]);
    assert.deepEqual(await entriesOf(event), [['in 1', 'in 1']]);
  });

  test('has a row of its own in some files, which are one ticket if they agree', async () => {
    const head = 'Code,Name,Checked in,Checked out\n';
    const scans =
      'ABC121,Ann,,2025-03-04 12:30\nABC121,Ann,2025-03-04 13:10,\nABC121,Ann,2025-03-04 09:02,';
    assert.deepEqual(await readField('checkedInAt', head + scans), [
      Date.parse('2025-03-04T08:02Z'),
    ]);
    await assertRefused(`${head}ABC121,Ann,yes,\nABC121,Bo,yes,`, /more than once/);
    await assertRefused(`${head}ABC121,Ann,,\nABC121,Ann,,`, /more than once/);
  });

  test('and an exit are exported with their people, and import back once', async () => {
    const tickets = [{ code: 'ABC121', partySize: 4 }];
    const event = await newEvent({ tickets, doors: { side: { exit: true } } });
    const at = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();
    await seedScans(db, event, [
      { rawCode: 'ABC121', people: 3, scannedAt: at(60) },
      { rawCode: 'ABC121', people: 1, scannedAt: at(30), sessionId: event.sideDoor },
    ]);
    const recordsOf = (text) => Papa.parse(text.trim(), { header: true }).data;
    const scans = recordsOf(await checkin('export', 'scans', event.eventId));
    assert.deepEqual(
      scans.map(({ direction, people, letIn }) => [direction, people, letIn].join()),
      ['in,3,true', 'out,1,false'],
    );
    const exported = await checkin('export', 'tickets', event.eventId);
    assert.equal(recordsOf(exported)[0].inside, '2');
    for (const target of [event, await newEvent()]) {
      await target.import(exported);
      assert.deepEqual(await entriesOf(target), [['in 3', 'out 1']]);
    }
  });
});

describe('a file with several events', () => {
  const list = 'Code,Event,Event ID\nABC121,Gala,1\nABC122,Pottery class,2\nABC123,gala,1';

  test('is asked about, and gives only the chosen one', async () => {
    await assertRefused(list, /--only "Event=Gala".*--ignore "Event" --ignore "Event ID"/s);
    const only = (word) => ({ only: [{ header: 'event', word }] });
    assert.deepEqual(await readField('code', list, only('Gala')), ['ABC121', 'ABC123']);
    await assertRefused(list, /Which is this event/, only('Gola'));
  });

  test("is asked about again in a copy of the event, which keeps the file's other answers", async () => {
    const event = await newEvent();
    const german = 'Code,Event,Bezahlt\nABC121,June,Ja\nABC122,July,Ja';
    await event.import(german, '--only', 'Event=June', '--value', 'Bezahlt:Ja=valid');
    const copy = await checkin(
      'event',
      'copy',
      event.eventId,
      'July',
      '--starts',
      '2031-07-01T19:00',
    );
    const again = (...args) => checkin('import', copy.trim(), save(german), ...args);
    await assert.rejects(
      again(),
      ({ message }) => /Which is this event/.test(message) && !/MEANING/.test(message),
    );
    assert.match(await again('--only', 'Event=July'), /Added 1.*other events left out: 1/s);
  });
});

describe('what Find searches', () => {
  test("is read unasked: the buyer, the order, another spelling and the door's text", async () => {
    const header =
      'Secret,Attendee name,Attendee name: Latin transcription,Booked by,Order #,Check-in text';
    const [ticket] = (
      await readList(`${header}\nABC121,森川 葵,Morikawa Aoi,Bo Ek,5550001.0,Ask for ID`)
    ).tickets;
    assert.deepEqual(
      [ticket.otherName, ticket.buyerName, ticket.order, ticket.note],
      ['Morikawa Aoi', 'Bo Ek', '5550001', 'Ask for ID'],
    );
  });

  test('has no e-mail address, whichever column that is in', async () => {
    const list = [
      'Code,Name,Buyer,Order,Type,Table,Contact',
      'ABC121,Ann Lee <ann@example.org>,bo@example.org,x@example.org,y@example.org,z@example.org,"Call 555, or mailto:ñ@例え.jp"',
      'ABC122,cy@example.org,Bo Ek (bo@example.org),,Dinner @ 8,,',
    ].join('\n');
    const { tickets } = await readList(list, { named: { note: ['Contact'] } });
    assert.deepEqual(
      tickets.map((t) => [t.holderName, t.buyerName, t.order, t.ticketType, t.note]),
      [
        ['Ann Lee', undefined, undefined, undefined, 'Contact: Call 555, or'],
        ['Bo Ek', 'Bo Ek', undefined, 'Dinner @ 8', ''],
      ],
    );
    await assertRefused('Code\nann@example.org', /codes are e-mail addresses/);
  });
});

test("Luma's export gets a warning that its guests may show another key", async () => {
  const event = await newEvent();
  const list = 'name,approval_status,qr_code_url\nAnn,approved,https://example.org/in?pk=g-1';
  assert.match(await event.import(list), /Warning: .*Luma.*Scan a real ticket/);
});
