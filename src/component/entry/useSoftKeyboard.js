import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** With a hardware keyboard or reader attached, a phone reports only a low strip of shortcuts. */
const LOWEST_KEYBOARD = 150;

/** Whether the soft keyboard is taking up the screen. A browser never says so. */
export function useSoftKeyboard() {
  const [up, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setUp(endCoordinates.height > LOWEST_KEYBOARD),
      ),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return up;
}
