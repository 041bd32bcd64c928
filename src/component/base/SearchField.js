import { Keyboard, StyleSheet, View } from 'react-native';
import { BAR_SCALE, COLUMN, GUTTER } from '../theme/theme.js';
import { IconButton } from './Button.js';
import { Field } from './Field.js';

/**
 * A field above a list that follows it as one types. Children are buttons before it.
 * @param {import('react').PropsWithChildren<{
 *   label: string, testID: string, value: string, onChange: (text: string) => void,
 *   autoFocus?: boolean}>} props
 */
export function SearchField({ onChange, children, ...field }) {
  return (
    <View style={styles.bar}>
      {children}
      <View style={styles.field}>
        <Field
          {...field}
          placeholder="Name or code"
          autoComplete="off"
          inputMode="search"
          enterKeyHint="search"
          maxFontSizeMultiplier={BAR_SCALE}
          onChangeText={onChange}
          onSubmitEditing={Keyboard.dismiss}
        >
          {!!field.value && (
            <IconButton icon="close" label="Clear the search" onPress={() => onChange('')} />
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
