import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { importLock } from '../../server/domain/tickets/importMemory.js';
import { db, newEvent } from './command.js';
import { assertRefused, readField } from './files.js';

const MAKE = '--make-codes';
const wordsOf = async ({ eventId }) => {
  const sql =
    'SELECT said FROM ticket_sources JOIN tickets t ON t.id = ticket_id WHERE event_id = ?';
  return (await db.all(sql, eventId)).map(({ imported }) => imported);
};

describe('a made code', { concurrency: 3 }, () => {
  const CORRECTIONS = {
    surname: ['Ann Lee,a@example.org', 'Ann Leigh,a@example.org'],
    address: ['Ann Lee,a@exmaple.org', 'Ann Lee,a@example.org'],
    'name, with no address,': ['Jon Smyth,', 'John Smith,'],
  };
  for (const [what, [before, after]] of Object.entries(CORRECTIONS)) {
    test(`is asked about when the ${what} is corrected, and stays`, async () => {
      const event = await newEvent();
      await event.import(['Name,E-mail', 'Bo Ek,b@example.org', before], MAKE);
      const codes = await event.all('code');
      const code = (await event.by('holderName', 'code'))[before.split(',')[0]];
      const list = ['Name,E-mail', 'Bo Ek,b@example.org', after];
      for (const missing of ['void', 'keep']) {
        await assert.rejects(
          event.import(list, '--missing', missing),
          new RegExp(`--row "3=${code}"`),
        );
      }
      await event.import(list, '--row', `3=${code}`);
      await event.import(list);
      assert.deepEqual(await event.all('code'), codes);
      assert.deepEqual(await event.all('status'), ['valid', 'valid']);
      assert.equal((await event.by('code', 'holderName'))[code], after.split(',')[0]);
    });
  }

  test('needs no question when one guest leaves and a stranger joins', async () => {
    const event = await newEvent();
    await event.import('Name\nAnn Lee\nBo Ek', MAKE);
    await event.import('Name\nAnn Lee\nCy Oh', '--missing', 'void');
    const expected = { 'Ann Lee': 'valid', 'Bo Ek': 'void', 'Cy Oh': 'valid' };
    assert.deepEqual(await event.by('holderName', 'status'), expected);
  });

  test('does not pass to a late namesake, who differs only in an unread column', async () => {
    const event = await newEvent();
    await event.import('Name,Class,Party size\nAnn Lee,3A,2', MAKE, '--ignore', 'Class');
    const [code] = await event.all('code');
    await event.import('Name,Class,Party size\nAnn Lee,5B,4\nAnn Lee,3A,2');
    assert.equal((await event.by('partySize', 'code'))[2], code);
  });

  test('is asked about where nothing tells a namesake from its guest', async () => {
    const event = await newEvent();
    await event.import('Name,Table\nAnn Lee,1\nBo Ek,2', MAKE);
    const code = (await event.by('holderName', 'code'))['Ann Lee'];
    await assert.rejects(event.import('Name,Table\nAnn Lee,9', '--missing', 'keep'), /"2=new"/);
    const list = 'Name,Table\nAnn Lee,7\nAnn Lee,8\nBo Ek,2';
    await assert.rejects(event.import(list), /row 2 have a ticket.*row 3 have a ticket/s);
    await assert.rejects(event.import(list, '--row', '3=G-NOTTHERE'), /Row 3 is given a code/);
    await event.import(list, '--row', `3=${code}`);
    const codes = await event.by('note', 'code');
    assert.deepEqual([codes['Table 8'], Object.keys(codes).length], [code, 3]);
  });

  test("is found by name in a partial list, on the organizer's word", async () => {
    const event = await newEvent();
    await event.import('Name\nAnn Lee\nBo Ek\nCy Oh', MAKE);
    const seating = ['Name,Table\nAnn Lee,1\nBo Ek,2', MAKE, '--missing', 'keep'];
    await assert.rejects(event.import(...seating), /--row "\*=same"/);
    assert.match(await event.import(...seating, '--row', '*=same'), /Added 0, changed 2/);
  });

  test('is made once for each guest by imports that start together', async () => {
    const event = await newEvent();
    const list = ['Name', ...Array.from({ length: 2500 }, (_, n) => `Guest ${n}`)];
    await Promise.all([1, 2, 3].map(() => event.import(list, MAKE)));
    assert.equal((await event.tickets()).length, 2500);
  });

  test('is not made again for an erased guest', async () => {
    const event = await newEvent();
    const guests = ['Ann Lee,a@example.org,1', 'Bo Ek,,2', 'Cy Oh,,3'];
    await event.import(['Name,E-mail,Table', ...guests], MAKE);
    const codes = await event.by('holderName', 'code');
    for (const name of ['Ann Lee', 'Bo Ek']) {
      await eraseTicket(db, { eventId: event.eventId, code: codes[name] }, Date.now());
    }
    for (const more of ['', '0', '00']) {
      await event.import(['Name,E-mail,Table', ...guests.map((row) => row + more).reverse()]);
    }
    assert.deepEqual((await event.all('holderName')).sort(), ['', '', 'Cy Oh']);
    assert.doesNotMatch((await wordsOf(event)).join(), /Ann Lee|Bo Ek|Table [12]/);
  });

  const unkeyed = createHash('sha256').update('a@example.org').digest('base64url').slice(0, 12);

  test('is kept by a keyed hash, which the report tells of', async () => {
    const events = [await newEvent(), await newEvent()];
    const hashes = [];
    for (const event of events) {
      const report = await event.import('Name,E-mail\nAnn Lee,a@example.org', MAKE);
      assert.match(report, /kept +a keyed hash of each row and of "E-mail"/);
      assert.doesNotMatch(report, /not read/);
      hashes.push(...JSON.parse((await wordsOf(event))[0]).guest.split('.'));
    }
    assert.equal(new Set([...hashes, unkeyed]).size, 5);
  });

  test('that was stored with an unkeyed hash finds its guest, and loses that hash', async () => {
    const event = await newEvent({ tickets: [{ code: 'G-EARLIER', holderName: 'Ann Lee' }] });
    await db.run(
      "INSERT INTO ticket_sources SELECT id, 'file', ? FROM tickets WHERE event_id = ?",
      JSON.stringify(['valid', 'Ann Lee', null, null, null, null, null, unkeyed]),
      event.eventId,
    );
    await event.import('Name,E-mail,Table\nAnn Lee,b@example.org,1\nAnn Lee,A@example.org,2', MAKE);
    assert.equal((await event.by('note', 'code'))['Table 2'], 'G-EARLIER');
    assert.ok(!(await wordsOf(event)).join().includes(unkeyed));
  });
});

test('an import that has lost its turn writes no more', async () => {
  const { eventId } = await newEvent();
  const [first, second] = [importLock(db, eventId), importLock(db, eventId)];
  await first.take();
  await first.renew();
  await db.run('UPDATE imports SET held_until = 0 WHERE event_id = ?', eventId);
  await second.take();
  await assert.rejects(first.renew(), /Another import/);
});

describe('a row that may be no guest', () => {
  const GUESTS = 'Name,Ticket type,Table\nAnn Lee,Patron,1\nBo Kim,General,2\n';
  const ODD = {
    'a footnote below a gap': [`${GUESTS},,\nLast updated 3 January by Sam,,`, 5],
    'a footnote with no gap': [`${GUESTS}Confidential,,`, 4],
    'a footnote of two cells': [`${GUESTS}\nUpdated,3 January,`, 5],
    'a heading among the guests': [`${GUESTS}Table 3,,\nCy Oh,General,3`, 4],
    'a footnote under bare names': ['Name\nAnn Lee\nBo Kim\n* still to confirm', 4],
    'a word below bare names': ['Name\nAnn Lee\nBo Kim\n\nThanks', 5],
  };
  for (const [kind, [list, row]] of Object.entries(ODD)) {
    test(`is asked about, as ${kind} is`, async () => {
      await assertRefused(list, new RegExp(`^[^?]*Is row ${row} a guest\\?[^?]*$`), {
        makeCodes: true,
      });
      const namesIf = (answer) =>
        readField('holderName', list, { makeCodes: true, rowAnswers: { [row]: answer } });
      assert.equal((await namesIf('guest')).length, (await namesIf('skip')).length + 1);
    });
  }

  test('is not seen in a guest with empty cells, or in a list with blank lines', async () => {
    const lists = [
      'Name,E-mail\nAnn Lee,a@example.org\nBo Kim,\nCy Oh,',
      'Name\nAnn Lee\n\nBo Kim\n\nCy Oh',
    ];
    for (const list of lists) {
      assert.deepEqual(await readField('holderName', list, { makeCodes: true }), [
        'Ann Lee',
        'Bo Kim',
        'Cy Oh',
      ]);
    }
  });

  test('stays left out when it moves down', async () => {
    const event = await newEvent();
    await event.import(`${GUESTS}\nAsk Sam,,`, MAKE, '--row', '5=skip');
    await event.import(`${GUESTS}Cy Oh,General,3\n\nAsk Sam,,`);
    assert.deepEqual((await event.all('holderName')).sort(), ['Ann Lee', 'Bo Kim', 'Cy Oh']);
  });
});
