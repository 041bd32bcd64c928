import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { exportCsv } from '../../server/domain/reports/exports.js';
import { printSlips } from '../../server/domain/reports/slips.js';
import { reissueTicket } from '../../server/domain/tickets/guests.js';
import { ANY, asColumn, asOnly } from '../../server/ticketFiles/answers.js';
import { db } from './command.js';
import { decode } from './decode.js';
import { ANN, BO, concert, CY, HEADER, namesIn, now, WORDS } from './concert.js';

test('a confirmed form gives seats, days, payment and notes, and slips by class', async () => {
  const { event, upload, rows } = await concert();
  const result = await upload([HEADER, ANN, BO, CY], WORDS);
  assert.deepEqual(await rows('partySize', 'day', 'status', 'note'), [
    ['Ann Lee', 4, '2031-01-10', 'valid', ''],
    ['Bo Ek', 3, '2031-01-11', 'valid', 'Access needs: Step-free'],
    ['Cy Oh', 2, '2031-01-10', 'unpaid', ''],
  ]);
  assert.deepEqual(namesIn(result, 'Need a new ticket'), ['Ann Lee', 'Bo Ek']);
  let html = '';
  for await (const piece of (await printSlips(db, event, {})).html) html += piece;
  assert.match(html, /Saturday.*Bo Ek.*2A.*Friday.*Ann Lee.*4C/s);
});

test('a response below an emptied row is no footnote', async () => {
  const { upload, rows } = await concert();
  await upload([HEADER, ANN, CY, ',,,,,,,,', BO], WORDS);
  assert.equal((await rows()).length, 3);
});

test('a new word is asked about, and a family that switches nights keeps its code', async () => {
  const { upload, rows, guest } = await concert();
  await upload([HEADER, ANN, BO, CY], WORDS);
  const { code } = await guest('Ann Lee');
  const result = await upload(
    [
      HEADER,
      ANN.replace('Friday 10 January', 'Saturday'),
      BO.replace('Paid 3/12', 'not till 9/1'),
      CY,
    ],
    [
      [/"Saturday" mean/, /Saturday 11/],
      [/"not till 9\/1" mean/, /unpaid/],
    ],
  );
  assert.deepEqual((await rows('day', 'status')).slice(0, 2), [
    ['Ann Lee', '2031-01-11', 'valid'],
    ['Bo Ek', '2031-01-11', 'unpaid'],
  ]);
  assert.equal((await guest('Ann Lee')).code, code);
  assert.deepEqual(
    [namesIn(result, 'Need a new'), namesIn(result, 'No longer')],
    [['Ann Lee'], ['Bo Ek']],
  );
});

test('a ticket is for its night even while everyone has chosen that one', async () => {
  for (const night of ['Friday 10 January', '2031-01-10']) {
    const { upload, rows } = await concert();
    await upload([HEADER, ANN.replace('Friday 10 January', night)]);
    assert.deepEqual(await rows('day'), [['Ann Lee', '2031-01-10']]);
  }
});

test('a sentence that declines, or no seat, gives no valid ticket, and 0 and 1 are companions', async () => {
  const rsvp = await concert();
  await rsvp.upload(
    ['Name,Will you attend?,Guests', 'Ann Lee,Gladly,1', 'Bo Ek,Gladly,0', 'Cy Oh,We are away,0'],
    [
      [/"Gladly"/, /is valid/],
      [/"We are away"/, /not coming/],
    ],
  );
  assert.deepEqual(await rsvp.rows('partySize', 'status'), [
    ['Ann Lee', 2, 'valid'],
    ['Bo Ek', 1, 'valid'],
    ['Cy Oh', 1, 'void'],
  ]);
  const seats = await concert();
  await seats.upload(['Name,Party size', 'Ann Lee,2', 'Bo Ek,0'], [[/"0" mean/, /Nobody/]]);
  assert.deepEqual(await seats.rows('status'), [
    ['Ann Lee', 'valid'],
    ['Bo Ek', 'void'],
  ]);
});

test('"None" under the seats is asked about, and an empty cell is one seat', async () => {
  const { upload, rows } = await concert();
  await upload(['Name,Party size', 'Ann Lee,', 'Bo Ek,None'], [[/"None" mean/, /Nobody/]]);
  assert.deepEqual(await rows('partySize', 'status'), [
    ['Ann Lee', 1, 'valid'],
    ['Bo Ek', 1, 'void'],
  ]);
});

test('a form that was sent twice gives the ticket that the organizer picks, once asked', async () => {
  const again = ANN.replace('08:01:17', '09:30:41').replace(',4,', ',5,');
  for (const [rowsSent, answer, seats] of [
    [[ANN, again], /only row 3/, [5]],
    [[ANN, again], /only row 2/, [4]],
    [[ANN, ANN], /only row 3/, [4]],
    [[ANN, again], /Each gets/, [4, 5]],
  ]) {
    const { upload, rows, guest } = await concert();
    await upload([HEADER, ANN]);
    const { code } = await guest('Ann Lee');
    const { text } = await upload([HEADER, ...rowsSent], [[/Rows 2, 3 .*"Ann Lee"/, answer]]);
    assert.equal(/or a repeated response: row \d/.test(text), seats.length === 1);
    await upload([HEADER, BO.replace('Paid 3/12', 'Yes'), ...rowsSent]);
    const anns = (await rows('partySize', 'code')).filter(([name]) => name === 'Ann Lee');
    assert.deepEqual(anns.map(([, size]) => size).sort(), seats);
    assert.ok(anns.some(([, , has]) => has === code));
  }
});

test('with only some rows chosen, a word that is new is asked about', async () => {
  const { upload, rows } = await concert();
  const list = ['Name,Show', 'Ann Lee,Matinee', 'Bo Ek,Evening'];
  await upload(list, [], { answers: [asOnly('Show', 'Evening')] });
  await upload([...list, 'Cy Oh,Eve'], [[/"Eve" under "Show"/, /Yes/]]);
  await upload([...list, 'Cy Oh,Eve', 'Di Wu,Matinee']);
  assert.deepEqual(await rows(), [['Bo Ek'], ['Cy Oh']]);
});

test('what was changed by hand outlasts the next import, and is in the mail merge', async () => {
  const { event, upload, rows, change, guest } = await concert();
  await upload([HEADER, ANN, BO, CY], WORDS);
  await change('Ann Lee', { holderName: 'Ann Leigh', partySize: 6, day: '2031-01-11' });
  await change('Cy Oh', { status: 'valid', day: '' });
  const code = await reissueTicket(db, event, (await guest('Bo Ek')).code, now);
  const fields = ['partySize', 'day', 'status', 'code'];
  const edited = await rows(...fields);

  const { output } = await upload([HEADER, ANN.replace('N/A', 'Aisle'), BO, CY], [], {
    output: 'zip',
    mayBlock: false,
  });
  assert.deepEqual(await rows(...fields), edited);
  const files = unzipSync(output.bytes);
  const csv = strFromU8(files['guests.csv']).trim();
  const { data } = Papa.parse(csv, { header: true });
  assert.deepEqual(
    data.map((row) =>
      ['Your name', 'Tickets required', 'Which night?', 'Paid?'].map((header) => row[header]),
    ),
    [
      ['Ann Leigh', '6', 'Saturday 11 January 2031', 'Yes'],
      ['Bo Ek', '3', 'Saturday 11 January', 'Paid 3/12'],
      ['Cy Oh', 'two', 'Every day', 'valid'],
    ],
  );
  assert.deepEqual(await decode(Buffer.from(files[data[1]['QR image']])), [code]);
  assert.equal((await upload([csv])).report.changed, 0);
});

test("a list that still has a lost ticket's code speaks of the new one", async () => {
  const { event, upload, rows } = await concert();
  await upload(['Code,Name,Status', 'ABC121,Ann Lee,paid']);
  const code = await reissueTicket(db, event, await reissueTicket(db, event, 'ABC121', now), now);
  await upload(['Code,Name,Status', 'ABC121,Ann Lee,refunded']);
  assert.deepEqual(await rows('code', 'status'), [['Ann Lee', code, 'refunded']]);
});

test('unpaid, replaced and attention import back from the export', async () => {
  const [from, to] = [await concert(), await concert()];
  await from.upload([
    'Code,Name,Paid,Requires special attention',
    'ABC121,Ann,No,',
    'ABC122,Bo,Yes,Yes',
  ]);
  await reissueTicket(db, from.event, 'ABC122', now);
  const exported = async ({ event }) => {
    let text = '';
    for await (const piece of exportCsv(db, event, 'tickets', now)) text += piece;
    return text;
  };
  const text = await exported(from);
  assert.match(text, /void,.*,unpaid,false,0\r.*revoked,.*,replaced,.*valid,.*,,true,0/s);
  await to.upload([text]);
  assert.equal(await exported(to), text);
  assert.equal((await from.upload([text])).report.changed, 0);
});

test('what format 3 remembered still applies, and its void turning into unpaid is no news', async () => {
  const { event, upload, change, rows } = await concert();
  const list = [
    'Code,Gast,Paid,Farbe',
    'ABC121,Ann,No,rot',
    'ABC122,Bo,No,rot',
    'ABC123,Cy,Paid 3/12,rot',
  ];
  await upload(list, [WORDS[0]], {
    answers: [asColumn('holderName', 'Gast'), asColumn('nothing', ANY)],
  });
  const old = {
    ...{ named: { holderName: ['Gast'] }, ignored: ['Farbe'], checkpoints: {}, rows: {} },
    values: [{ header: 'Paid', word: '*', meaning: 'valid' }],
  };
  await db.run(
    'UPDATE import_answers SET answers = ? WHERE event_id = ?',
    JSON.stringify(old),
    event.id,
  );
  const { list: id } = await db.get('SELECT list FROM import_answers WHERE event_id = ?', event.id);
  for (const [code, name] of [
    ['ABC121', 'Ann'],
    ['ABC122', 'Bo'],
  ]) {
    await change(name, { status: 'void' });
    await db.run(
      'UPDATE ticket_sources SET said = ? WHERE ticket_id IN (SELECT id FROM tickets WHERE event_id = ? AND code = ?)',
      JSON.stringify(['void', name, ...Array(10).fill(null), id, [[id, 'void', true]]]),
      ...[event.id, code],
    );
  }
  await change('Ann', { status: 'valid', holderName: 'Ann Lee' });

  await upload(list);
  assert.deepEqual(await rows('status'), [
    ['Ann Lee', 'valid'],
    ['Bo', 'unpaid'],
    ['Cy', 'valid'],
  ]);
  await upload(
    list.map((row) => row.replace('Paid 3/12', 'not yet')),
    [[/"not yet"/, /unpaid/]],
  );
  assert.deepEqual(await rows('status'), [
    ['Ann Lee', 'valid'],
    ['Bo', 'unpaid'],
    ['Cy', 'unpaid'],
  ]);
});

test("in a worker, an import tells its progress, refuses a bad file, and frees the event's lock", async () => {
  const { attempt } = await concert();
  await assert.rejects(attempt(['Code', '"ABC121'], { mayBlock: false }), {
    kind: 'invalid',
    message: /quotation mark/,
  });
  const steps = [];
  const list = ['Code', ...Array.from({ length: 1500 }, (_, n) => `TICKET-${n}`)];
  const onProgress = ({ step, done }) => steps.push(`${step} ${done}`);
  assert.equal((await attempt(list, { mayBlock: false, onProgress })).report.added, 1500);
  assert.deepEqual(steps, ['Checked 1000', 'Saved 1000', 'Saved 1500']);
  await attempt(list, { onWait: () => assert.fail('The lock is still held.') });
});
