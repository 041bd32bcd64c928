import { useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ReaderContext, useBurst } from '../entry/useBurst.js';
import { t } from '../language/language.js';
import { BAR_SCALE, COLUMN, GUTTER } from '../theme/theme.js';
import { IconButton } from './Button.js';
import { Field } from './Field.js';

/**
 * A field above a list that follows it as one types. Children are buttons before it.
 * What a barcode reader types into it is a scan, and is taken out of the search.
 * @param {import('react').PropsWithChildren<{
 *   label: string, testID: string, value: string, onChange: (text: string) => void,
 *   autoFocus?: boolean}>} props
 */
export function SearchField({ onChange, children, ...field }) {
  const reader = useContext(ReaderContext);
  const line = useRef(field.value);
  const burst = useBurst(() => takeScan(reader?.isRecognised));

  useEffect(() => {
    // The screen may set the search itself.
    if (field.value !== line.current) burst.reset((line.current = field.value));
  }, [burst, field.value]);

  /**
   * @param {(text: string) => boolean} [isScan] With no Enter, only a known code is sure to be one.
   * @returns {boolean} Whether there was a scan.
   */
  function takeScan(isScan = () => true) {
    const text = burst.scanIn(line.current);
    const scanned = !!reader && burst.isBurst() && isScan(text);
    if (scanned) {
      reader.scan(text, line.current);
      onChange((line.current = line.current.slice(0, -text.length)));
    }
    burst.reset(line.current);
    return scanned;
  }

  /** @param {string} text */
  function change(text) {
    burst.typed((line.current = text));
    onChange(text);
  }

  /** @param {import('react-native').TextInputKeyPressEvent} event */
  function press(event) {
    burst.pressed(event);
    if (event.nativeEvent.key === 'Tab' && takeScan()) event.preventDefault();
  }

  return (
    <View style={styles.bar}>
      {children}
      <View style={styles.field}>
        <Field
          {...field}
          placeholder={t('find.nameOrCode')}
          autoComplete="off"
          inputMode="search"
          enterKeyHint="search"
          maxFontSizeMultiplier={BAR_SCALE}
          onChangeText={change}
          onKeyPress={press}
          onSubmitEditing={() => takeScan() || Keyboard.dismiss()}
        >
          {!!field.value && (
            <IconButton icon="close" label={t('find.clearTheSearch')} onPress={() => change('')} />
          )}
        </Field>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', padding: GUTTER / 2 },
  field: { flex: 1 },
});
