import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { updateConnection } from '../../server/db/platforms.js';
import { client, HOUR, iso, MINUTE } from '../server/harness.js';
import { makeTempDir } from '../support/server.js';
import { describeWithPretix, isRedeem, TOKEN } from './pretix/suite.js';
import { eventually, openOffice } from './support.js';

const passages = (checkins) => checkins.map(({ type, datetime }) => [type, Date.parse(datetime)]);

describeWithPretix('writing back', ({ pretix, night }) => {
  test('entries, exits and undos go to pretix in order with their true times, and their echoes add nothing', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 2);
    const [ada, bob] = sold;
    await office.checkin('session', 'add', event.id, 'Way out', '--exit');
    const exit = await event.phone('Way out');
    const times = [30, 20, 10].map((minutes) => Date.now() - minutes * MINUTE);
    for (const [index, door] of [phone, exit, phone].entries())
      await door.upload(
        door.scan(ada.secret, { scannedAt: iso(times[index]), outcome: 'provisional' }),
      );
    const mistake = phone.scan(bob.secret);
    await phone.validate(mistake);

    assert.match(await office.checkin('sync', event.id), /4 sent, 0 refused/);
    assert.deepEqual(passages(await shop.checkins(ada)), [
      ['entry', times[0]],
      ['exit', times[1]],
      ['entry', times[2]],
    ]);
    await phone.undo(mistake);
    await event.sync();
    assert.deepEqual(await shop.checkins(bob), []);
    await event.sync();
    assert.equal((await event.ticket(ada.secret)).log.length, 3);
    assert.equal((await event.ticket(bob.secret)).log.length, 1);
  });

  test('a green from before a new secret reaches pretix, and spends the new code', async (t) => {
    const { shop, event, phone, sold } = await night(t);
    const offline = phone.scan(sold[0].secret, { outcome: 'provisional' });
    const { secret } = await shop.api('POST', `orderpositions/${sold[0].id}/regenerate_secrets/`);
    await event.sync();
    await phone.upload(offline);
    await event.sync();
    await event.sync();
    assert.equal((await shop.checkins(sold[0])).length, 1);
    assert.equal((await event.ticket(secret)).log.length, 1);
    assert.deepEqual(
      [await phone.show(sold[0].secret), await phone.show(secret)],
      ['replaced', 'duplicate'],
    );
  });

  test('what pretix refuses is listed, stays on our record, and holds nothing up', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 3);
    const [cancelled, undoneLate, next] = sold;
    await phone.upload(
      phone.scan(undoneLate.secret, { scannedAt: iso(Date.now() - HOUR), outcome: 'provisional' }),
    );
    await event.sync();
    await phone.show(cancelled.secret);
    await shop.api('DELETE', `orderpositions/${cancelled.id}/`);
    await office.checkin('ticket', 'undo', event.id, undoneLate.secret);
    await phone.show(next.secret);
    await event.sync();
    await event.sync();

    const listed = await office.checkin('list');
    assert.match(
      listed,
      new RegExp(`1 check-in not recorded there, as the ticket is cancelled.*order ${next.order}`),
    );
    assert.match(
      listed,
      /1 undo not recorded there, as pretix takes an undo only within 15 minutes/,
    );
    assert.equal((await event.ticket(cancelled.secret)).entries.length, 1);
    assert.equal((await event.ticket(undoneLate.secret)).entries.length, 0);
    assert.equal((await shop.checkins(next)).length, 1);
  });

  test('an undo for a position that has been cancelled holds no later check-in up', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 2);
    const mistake = phone.scan(sold[0].secret);
    await phone.validate(mistake);
    await event.sync();
    await shop.api('DELETE', `orderpositions/${sold[0].id}/`);
    await phone.undo(mistake);
    await phone.show(sold[1].secret);
    assert.match(await office.checkin('sync', event.id), /1 sent, 1 refused/);
    assert.equal((await shop.checkins(sold[1])).length, 1);
    assert.match(
      await office.checkin('list'),
      RegExp(`1 undo not recorded.*set aside.*order ${sold[0].order}`),
    );
  });

  test('an entry reaches pretix although its secret is replaced just as it is sent', async (t) => {
    const { shop, relay, event, phone, sold } = await night(t);
    await phone.show(sold[0].secret);
    relay.intercept = async (call) => {
      if (!isRedeem(call)) return;
      relay.intercept = null;
      await shop.api('POST', `orderpositions/${sold[0].id}/regenerate_secrets/`);
    };
    assert.equal((await event.sync()).sent, 1);
    assert.equal((await shop.checkins(sold[0])).length, 1);
  });

  test('entries and undos wait while the token lacks its right, but not for a deleted list', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 3);
    const mistake = phone.scan(sold[0].secret);
    await phone.validate(mistake);
    await event.sync();
    for (const act of [() => phone.undo(mistake), () => phone.show(sold[1].secret)]) {
      await updateConnection(office.db, event.id, { token: 'reader-token' });
      await act();
      await assert.rejects(event.sync(), /may not check guests in/);
      await updateConnection(office.db, event.id, { token: TOKEN });
      assert.equal((await event.sync()).sent, 1);
    }
    assert.deepEqual(
      [(await shop.checkins(sold[0])).length, (await shop.checkins(sold[1])).length],
      [0, 1],
    );

    await shop.api('DELETE', `checkinlists/${shop.list}/`);
    await phone.show(sold[2].secret);
    await event.sync({ isThorough: false });
    assert.match(
      await office.checkin('list'),
      /1 check-in not recorded there, as the list is deleted/,
    );
    assert.equal(await phone.show(sold[1].secret), 'duplicate');
  });

  test('a server that is killed in mid-write sends each entry and undo once', async (t) => {
    const { shop, office, relay, event, phone, sold } = await night(t, 4);
    const scans = sold.map(({ secret }) => phone.scan(secret));
    for (const scan of scans) await phone.validate(scan);

    /** Kills a server at its next such call, before or after pretix has acted on it. */
    async function killAt(isWanted, isPassedOn) {
      const starting = office.serve();
      relay.intercept = async (call, passOn) => {
        if (!isWanted(call)) return undefined;
        relay.intercept = null;
        if (isPassedOn) await passOn(call);
        await (await starting).stop('SIGKILL');
        return { isCut: true };
      };
      await (
        await starting
      ).exited;
    }
    await killAt((call) => isRedeem(call) && call.body.nonce === scans[1].scanId, true);
    await phone.undo(scans[0]);
    await killAt((call) => isRedeem(call) && call.body.nonce === scans[2].scanId, false);
    await killAt(({ url }) => url.pathname.endsWith('/annul/'), true);
    await event.sync();
    await event.sync();

    const all = (await shop.api('GET', 'checkins/')).results;
    assert.deepEqual(
      all.map(({ position, successful }) => [position, successful]),
      sold.map(({ id }, index) => [id, index > 0]),
    );
    assert.deepEqual(
      (await event.tickets()).map(({ log }) => log.length),
      [1, 1, 1, 1],
    );
    assert.doesNotMatch(await office.checkin('list'), /Refused|Waiting/);
  });

  test('a pretix that is killed in mid-write gets each entry once, and doors go on meanwhile', async (t) => {
    const { shop, office, relay, event, phone, sold } = await night(t, 12);
    for (const { secret } of sold.slice(0, -1)) await phone.show(secret);
    const server = await office.serve();

    // The kills fall early, midway and late in a call, going by how long the call before took.
    for (const share of [0.3, 0.7, 0.95]) {
      let duration;
      await new Promise((killed) => {
        relay.intercept = async (call, passOn) => {
          if (!isRedeem(call)) return undefined;
          const [start, answer] = [performance.now(), passOn(call)];
          if (duration === undefined)
            return answer.finally(() => (duration = performance.now() - start));
          relay.intercept = () => ({ isCut: true });
          setTimeout(() => pretix.kill().then(killed), duration * share);
          return answer.then(() => ({ isCut: true }));
        };
      });
      if (share === 0.3) assert.equal(await phone.show(sold.at(-1).secret), 'admitted');
      await pretix.start();
      if (share === 0.95) relay.intercept = null;
    }

    await eventually(async () => (await shop.api('GET', 'checkins/')).count >= sold.length);
    await event.sync();
    const all = (await shop.api('GET', 'checkins/')).results;
    assert.deepEqual(
      all.map(({ position }) => position),
      sold.map(({ id }) => id),
    );
    assert.ok(
      (await event.tickets()).every(({ log, entries }) => log.length === 1 && entries.length === 1),
    );
    assert.match(server.output.stderr, /pretix, event \S+ No whole answer came/);
    for (const secret of [TOKEN, sold[0].secret]) assert.ok(!server.output.stderr.includes(secret));
  });

  test('after a restore, scans that phones send again count once on both sides', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 3);
    const [lost, undone, early] = sold;
    const inBackup = phone.scan(undone.secret);
    await phone.validate(inBackup);
    const folder = makeTempDir();
    await office.checkin('backup', join(folder, 'checkin.db'));

    // This phone's clock is ahead, so the server records an earlier time than it will on the second go.
    const resent = [
      phone.scan(lost.secret, { scannedAt: iso(Date.now() + 2000) }),
      phone.scan(early.secret),
    ];
    for (const scan of resent) await phone.validate(scan);
    await event.sync();
    await phone.undo(inBackup);
    await event.sync();

    const restored = await openOffice(t, folder);
    const again = restored.eventOf(event.id);
    const samePhone = client(restored.url, { token: phone.token, sessionId: phone.sessionId });
    await samePhone.upload({ ...resent[1], outcome: 'admitted' });
    await again.sync();
    await samePhone.upload({ ...resent[0], outcome: 'admitted' });
    await again.sync({ isThorough: false });

    assert.deepEqual(
      await Promise.all(sold.map(async (one) => (await shop.checkins(one)).length)),
      [1, 0, 1],
    );
    const standing = async ({ secret }) => (await again.ticket(secret)).entries.map(({ id }) => id);
    assert.deepEqual(await Promise.all(sold.map(standing)), [
      [resent[0].scanId],
      [],
      [resent[1].scanId],
    ]);
    assert.deepEqual(
      (await again.scans()).filter(({ conflict }) => conflict),
      [],
    );
  });
});
