import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Announced } from './Announced';
import { RADIUS, themedStyles, TYPE, useColors } from '../theme/theme.js';
import { Text } from './Text.js';

/**
 * A labelled input for exact text, with its error under it. Children are buttons at its end.
 * @param {import('react-native').TextInputProps & {
 *   label: string, error?: string, ref?: import('react').Ref<TextInput>}} props
 */
export function Field({ label, error, children, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const scale = input.maxFontSizeMultiplier ?? TYPE.body.maxScale;
  return (
    <View style={styles.field}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <View style={styles.entry}>
          <Text
            aria-hidden
            variant="detail"
            tone="muted"
            maxFontSizeMultiplier={scale}
            style={styles.label}
          >
            {label}
          </Text>
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            submitBehavior="submit"
            maxFontSizeMultiplier={scale}
            placeholderTextColor={colors.muted}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
            {...input}
          />
        </View>
        {children}
      </View>
      {!!error && (
        <Announced text={error}>
          <Text variant="label" tone="danger" maxFontSizeMultiplier={scale}>
            {error}
          </Text>
        </Announced>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.wash,
    borderBottomColor: colors.edge,
    backgroundColor: colors.wash,
  },
  focused: { borderColor: colors.text, borderBottomColor: colors.text },
  invalid: { borderColor: colors.danger, borderBottomColor: colors.danger },
  entry: { flex: 1 },
  // The input reaches up under its label, so that a tap anywhere in the box lands in it.
  label: { marginTop: 6, marginBottom: -24, paddingHorizontal: 12, pointerEvents: 'none' },
  input: {
    minHeight: 54,
    paddingTop: 24,
    paddingBottom: 6,
    paddingHorizontal: 12,
    fontSize: 18,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
