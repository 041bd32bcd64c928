import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';
import { catalogueOf } from './words.js';

const [de, es, fr, zh] = ['de', 'es', 'fr', 'zh'].map(catalogueOf);
const langOf = ({ page }) => page.locator('html').getAttribute('lang');
const shows = ({ page }, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

async function choose(phone, language) {
  await phone.tap('language');
  await phone.tap(`language-${language}`);
}

describeInBrowser("the volunteer's language", (venue) => {
  it("follows the phone's, and is English where the app lacks that", async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { locale: 'es-MX' });
    assert.equal(await langOf(phone), 'es-MX');
    const { text } = await phone.scan('ADA-0001');
    assert.ok(text.includes(`${es['card.admit']}\nAda Okafor\nPatron`), text);

    const swedish = await venue.phone({ locale: 'sv-SE' });
    await shows(swedish, 'Sign in');
    assert.equal(await langOf(swedish), 'en-SE');
  });

  it('changes at sign-in with what was typed kept, and its errors follow', async () => {
    const phone = await venue.phone();
    await phone.id('email').fill('vera@example.org');
    await phone.tap('sign-in');
    await shows(phone, 'Enter your password.');
    await choose(phone, 'de');
    await shows(phone, de['signIn.enterYourPassword']);
    assert.equal(await phone.id('email').inputValue(), 'vera@example.org');
    await choose(phone, 'phone');
    await shows(phone, 'Enter your password.');
  });

  it('changes on an invitation', async () => {
    const event = await venue.addEvent();
    const phone = await venue.phone({ url: await venue.invite(event.mainDoor) });
    await phone.sees('Main door', 'invited-door');
    await choose(phone, 'fr');
    await shows(phone, fr['invitation.startScanning']);
  });

  it('changes on Status while offline, for old scans too, and outlasts a restart and a sign-out', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('REFUNDED-4');
    await phone.tap('tab-sessions');
    await phone.isInstalled();
    await phone.setOnline(false);
    await phone.tap('tab-status');
    await choose(phone, 'zh');
    await phone.sees(zh['common.offline'], 'connection-badge');
    await phone.sees(zh['tab.history'], 'tab-history');
    await phone.tap('tab-sessions');
    await shows(phone, zh['sessions.chooseYourDoor']);
    await phone.tap('tab-history');
    await phone.sees(zh['card.refunded'], 'scan-row');

    await phone.page.reload();
    assert.ok((await phone.scan('ADA-0001')).text.includes(zh['card.admit']));
    assert.match(await langOf(phone), /^zh/);
    await phone.context.setOffline(false);
    await phone.hasQueued(0);
    await phone.tap('tab-status');
    await phone.tap('sign-out');
    await shows(phone, zh['signIn.signIn']);
  });
});
