import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { createTypedLine } from './typedLine.js';
import { useBurst } from './useBurst.js';

/** No event tells that the focus has gone from every field. */
const FOCUS_CHECK = 500;

/**
 * Hears a reader while no field has the focus, as on History or under a sheet. A phone gives keys
 * only to a field, so this is one that cannot be seen.
 * @param {{onScan: (text: string, line: string) => void}} props
 */
export function ReaderKeys({ onScan }) {
  const input = useRef(/** @type {TextInput | null} */ (null));
  const [line] = useState(() => createTypedLine({ clearsLate: true }));
  const burst = useBurst(end);

  function end() {
    const text = line.take();
    if (burst.isBurst()) onScan(burst.scanIn(text), text);
    burst.reset();
    input.current?.clear();
  }

  useEffect(() => {
    const takeFocus = () => TextInput.State.currentlyFocusedInput() ?? input.current?.focus();
    const timer = setInterval(takeFocus, FOCUS_CHECK);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={input}
      testID="reader-keys"
      aria-hidden
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="none"
      submitBehavior="submit"
      onChangeText={(text) => burst.typed(line.change(text))}
      onSubmitEditing={end}
      onEndEditing={end}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  // No `pointerEvents: 'none'`: on iOS that turns the view's interaction off, and its focus with it.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
