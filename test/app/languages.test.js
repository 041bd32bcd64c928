import de from '../../languages/de.json';
import fr from '../../languages/fr.json';
import { switchOn, withServer } from './phone.js';

const addEvent = withServer([{ code: 'VALID-1', holderName: 'Ada Okafor' }]);

test("the phone's list of languages is followed until one is chosen, and plurals are right", async () => {
  const event = await addEvent();
  const phone = await switchOn(event, { languages: ['hu-HU', 'de-AT', 'en-GB'] });
  await phone.shows('sign-in', de['signIn.signIn']);
  expect(phone.ui.getByTestId('sign-in').props.accessibilityLanguage).toBe('de-AT');

  await phone.press('language');
  await phone.press('language-fr');
  await phone.signIn(event.lead);
  await phone.press(`session-${event.mainDoor}`);
  await phone.ui.findByTestId('code-input');
  phone.restart();
  await phone.press('tab-status');
  await phone.shows('tab-status', RegExp(fr['tab.status']));
  // French counts none in the singular, which only the polyfill knows here.
  await phone.shows('session-counts', /0\spersonne(?!s)/);
});
