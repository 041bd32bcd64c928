import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ADA, BEN, CLEO, describeAtDoor } from './atDoor.js';
import { hold } from './hand.js';

const wordsOf = ({ text }) => text.replace(/[^\p{L}\p{N}\p{P}]+/gu, ' ').trim();
const rowOf = (phone, name) => phone.id('choice-row').filter({ hasText: name });

describeAtDoor('pages, parties and exits', (atDoor) => {
  it('lists a page, keeps it when lowered, and spends only what is chosen', async () => {
    const { phone, checkedIn } = await atDoor();
    await hold(phone, [[ADA, BEN, CLEO]]);
    await phone.sees(/Ben Sato.*Not in yet · Standard/, 'choice-row');
    await hold(phone, [[], 1500]);
    assert.deepEqual([await phone.id('choice-row').count(), await phone.cards()], [3, []]);
    for (const name of ['Ada', 'Ben', 'Cleo']) {
      await rowOf(phone, name).getByTestId('choice-admit').click();
      await rowOf(phone, name).getByTestId('undo').waitFor();
      if (name === 'Ben') await rowOf(phone, name).getByTestId('undo').click();
    }
    await phone.sees(/Ben Sato.*Not in yet/, 'choice-row');
    assert.deepEqual(await checkedIn(), [ADA, CLEO]);
  });

  it('lets a party in by parts, out by the exit two taps away, and back', async () => {
    const { phone, event } = await atDoor({ doors: { side: { exit: true } } });
    async function answer(people) {
      const before = (await phone.cards()).length;
      await phone.tap(`party-${people}`);
      const card = (await phone.cards(before + 1))[before];
      await phone.id('result-card').waitFor({ state: 'detached' });
      return `${card.colour}: ${wordsOf(card)}`;
    }
    const type = () =>
      phone
        .id('code-input')
        .fill('FAMILY-4')
        .then(() => phone.id('code-input').press('Enter'));
    async function goTo(door, marks) {
      await phone.tap('tab-sessions');
      await phone.tap(`session-${door}`);
      await phone.isOn('scan');
      assert.equal(await phone.id('exit-mark').count(), marks);
    }

    await hold(phone, [['FAMILY-4']]);
    await phone.sees('All 4', 'party-4');
    await hold(phone, [[]]);
    const [one, all] = await Promise.all([1, 4].map((n) => phone.id(`party-${n}`).boundingBox()));
    assert.ok(all.width > one.width && all.height > one.height);
    assert.match(await answer(2), /^green: Admit 2 .*Femi Bello 2 more to come/);
    await phone.tap('find-guest');
    await phone.id('guest-search').fill('femi');
    await phone.id('guest-row').filter({ hasText: 'Femi' }).getByTestId('guest-admit').click();
    assert.match(await answer(2), /^green: Admit 2 .*All 4 are in/);
    await phone.tap('tab-history');
    await phone.tap('tab-scan');
    assert.match(
      wordsOf(await phone.scan('FAMILY-4')),
      /^Duplicate .*All 4 are in\.( 2 came at \d+:\d\d\.){2}$/,
    );
    await phone.closeCard();

    await goTo(event.sideDoor, 1);
    await type();
    assert.match(await answer(1), /^blue: 1 out .*3 still inside/);
    assert.match(wordsOf(await phone.scan(ADA)), /^Out .*not known to be inside/);
    await goTo(event.mainDoor, 0);
    await type();
    assert.match(await answer(1), /^green: Admit 1 .*1 left at \d+:\d\d/);
    assert.match(wordsOf(await phone.scan(ADA)), /^Admit .*Left at \d+:\d\d/);
  });

  it('says when a ticket was last at a re-entry door', async () => {
    const { phone } = await atDoor({ doors: { main: { reentry: true } } });
    assert.doesNotMatch(wordsOf(await phone.scan(ADA)), /Last here/);
    assert.match(wordsOf(await phone.scan(ADA)), /^Admit .*Last here at \d+:\d\d/);
  });
});
