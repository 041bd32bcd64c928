import { useEffect } from 'react';

/**
 * In a browser any tap moves the focus, so a reader's first character also takes it back.
 * @param {import('react').RefObject<import('react-native').TextInput | null>} field
 * @param {boolean} active
 * @param {boolean} softKeyboard A change takes effect only when the focus arrives anew.
 */
export function useReaderFocus(field, active, softKeyboard) {
  useEffect(() => {
    const input = field.current;
    if (!active) return;
    /** @param {KeyboardEvent} event */
    function takeFocus({ key, ctrlKey, metaKey }) {
      if (/^\S$/u.test(key) && !ctrlKey && !metaKey) input?.focus();
    }
    input?.focus();
    document.addEventListener('keydown', takeFocus, true);
    return () => {
      document.removeEventListener('keydown', takeFocus, true);
      input?.blur();
    };
  }, [field, active, softKeyboard]);
}
