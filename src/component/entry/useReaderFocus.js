import { useEffect } from 'react';

/**
 * Gives a field the focus while `active`, so that a keyboard-type reader can type into it.
 * @param {import('react').RefObject<import('react-native').TextInput | null>} field
 * @param {boolean} active
 * @param {boolean} softKeyboard A change takes effect only when the focus arrives anew.
 */
export function useReaderFocus(field, active, softKeyboard) {
  useEffect(() => {
    const input = field.current;
    if (!active) return;
    input?.focus();
    return () => input?.blur();
  }, [field, active, softKeyboard]);
}
