import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeAgainInBrowser } from './venue.js';

describeAgainInBrowser('leaving a door or an account', (venue) => {
  async function leaveWithAScan(event, way) {
    const phone = await venue.door(event, { staff: event.lead });
    await phone.setOnline(false);
    await phone.scan('ADA-0001');
    await phone.tap('tab-status');
    await phone.tap(way);
    await phone.tap('leave-anyway');
    await phone.sees('with 1 scan unsent?');
    await phone.tap('confirm-leave');
    return phone;
  }

  it('lets a lead leave with a queue only past a warning that counts it', async () => {
    const event = await venue.addEvent();
    const phone = await leaveWithAScan(event, 'end-session');
    await phone.isOn('sessions');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  it('says on Sign-in and Status that scans wait, until a colleague delivers them', async () => {
    const [event, otherEvent] = [await venue.addEvent(), await venue.addEvent()];
    const phone = await leaveWithAScan(event, 'sign-out');
    const waiting = '1 scan from an earlier sign-in is waiting';
    await phone.id('sign-in').waitFor();
    await phone.sees(waiting);

    await phone.context.setOffline(false);
    await phone.signIn(otherEvent.scanner);
    await phone.tap('tab-status');
    await phone.sees(waiting);
    assert.equal(await phone.page.getByText('Empty', { exact: true }).count(), 0);
    await phone.tap('sign-out');

    await phone.signIn(event.scanner);
    await phone.tap('tab-status');
    await phone.sees('Empty');
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  async function withEndedSignIn(event) {
    const phone = await venue.door(event);
    await venue.endSignIns(event.scanner);
    await phone.tap('tab-sessions');
    await phone.sees('Your sign-in has ended');
    return phone;
  }

  it('offers to sign in again, with the e-mail filled in, when the token has ended', async () => {
    const event = await venue.addEvent();
    const phone = await withEndedSignIn(event);
    await phone.press('Sign in again');
    assert.equal(await phone.id('email').inputValue(), event.scanner.email);
    assert.equal(await phone.page.getByText('has been deleted').count(), 0);
  });

  it('removes a user’s data from a phone whose sign-in has ended', async () => {
    const phone = await withEndedSignIn(await venue.addEvent());
    await phone.tap('remove-data');
    await phone.tap('confirm-remove');
    await phone.sees('Your data has been removed from this phone');
    assert.equal(await phone.id('email').inputValue(), '');
  });

  it('tells a second phone that its account was deleted on the first', async () => {
    const event = await venue.addEvent();
    const [first, second] = [await venue.door(event), await venue.door(event)];
    await first.tap('tab-status');
    await first.tap('delete-data');
    await first.tap('confirm-delete');
    await second.sees('Your account has been deleted');
  });

  it('delivers a deleted account’s queue with the next volunteer of its event', async () => {
    const event = await venue.addEvent();
    const [first, second] = [await venue.door(event), await venue.door(event)];
    await second.setOnline(false);
    await second.scan('ADA-0001');
    await first.tap('tab-status');
    await first.tap('delete-data');
    await first.tap('confirm-delete');
    await first.id('sign-in').waitFor();
    await second.context.setOffline(false);
    await second.sees('1 scan from an earlier sign-in is waiting');

    await second.page.goto(await venue.invite(event.sideDoor));
    await second.id('display-name').fill('Vera Volunteer');
    await second.tap('accept-invitation');
    assert.equal((await second.scan('ADA-0001')).colour, 'amber');
    await second.tap('tab-status');
    await second.sees('Empty');
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });
});
