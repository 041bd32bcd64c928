import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CODE_MAX_LENGTH, CODE_MIN_LENGTH } from '../../../rules/limits.js';
import { IconButton } from '../base/Button.js';
import { Field } from '../base/Field.js';
import { t } from '../language/language.js';
import { BAR_SCALE, COLUMN } from '../theme/theme.js';
import { createTypedLine } from './typedLine.js';
import { useBurst } from './useBurst.js';
import { useReaderFocus } from './useReaderFocus';

const QUOTED_LENGTH = 16;

/** @param {string} text */
const shortened = (text) =>
  text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;

/**
 * The field for a code that will not read. It holds the focus for a keyboard-type reader, and
 * raises the soft keyboard only when asked. A code ends with Enter, Tab or a reader's pause.
 * @param {object} props
 * @param {import('yup').AnyObjectSchema} props.schema
 * @param {(text: string) => void} props.onCode
 * @param {(text: string, line: string) => void} props.onScan Takes a reader's keys, and the whole line.
 * @param {boolean} props.active
 * @param {string} [props.cardId] The card in view. A new one takes the last code's error away.
 * @param {string} [props.cardCode] Its code, if the camera read it. Typing it is then given up.
 */
export function ManualEntry({ schema, onCode, onScan, active, cardId, cardCode }) {
  const input = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const [line] = useState(() => createTypedLine({ clearsLate: Platform.OS !== 'web' }));
  const [softKeyboard, setSoftKeyboard] = useState(false);
  if (softKeyboard && !active) setSoftKeyboard(false);
  useReaderFocus(input, active, softKeyboard);
  const form = useFormik({
    initialValues: { code: '' },
    validateOnChange: false,
    onSubmit: submit,
  });
  const burst = useBurst(submit);

  const clearForCard = useEffectEvent(() => {
    form.setErrors({});
    const typed = form.values.code.trim().toLowerCase();
    if (!typed || !burst.isQuiet() || !cardCode?.toLowerCase().includes(typed)) return;
    burst.reset();
    line.take();
    form.resetForm();
  });
  useEffect(() => {
    if (cardId) clearForCard();
  }, [cardId]);

  // Formik's own submit is asynchronous, and a reader's next keystrokes would get in before it.
  function submit() {
    const text = line.take();
    const byReader = burst.isBurst();
    const code = (byReader ? burst.scanIn(text) : text).trim();
    burst.reset();
    if (!text) return;
    // Cleared after an error too, or a reader's next code would be added to the bad one.
    form.resetForm();
    if (!schema.isValidSync({ code })) {
      const values = { text: shortened(code), shortest: CODE_MIN_LENGTH, longest: CODE_MAX_LENGTH };
      form.setFieldError('code', t('codeField.textNotChecked', values));
      return;
    }
    if (byReader) onScan(code, text.trim());
    else if (code) onCode(code);
  }

  /** @param {string} text */
  function change(text) {
    const typed = line.change(text);
    if (typed.endsWith('\t')) return submit();
    form.setFieldValue('code', typed);
    burst.typed(typed);
  }

  /**
   * With the field empty, Tab moves on as it does anywhere else.
   * @param {import('react-native').TextInputKeyPressEvent} event
   */
  function submitOnTab(event) {
    burst.pressed(event);
    if (event.nativeEvent.key !== 'Tab' || !form.values.code) return;
    event.preventDefault();
    submit();
  }

  /** A phone reports no Tab: it only moves the focus away. */
  function submitOnFocusLost() {
    if (!active || !burst.isBurst()) return;
    submit();
    input.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <Field
        ref={input}
        testID="code-input"
        label={t('codeField.ticketCode')}
        placeholder={t('codeField.typeIfWill')}
        value={form.values.code}
        error={form.errors.code}
        autoComplete="off"
        enterKeyHint="go"
        inputMode={softKeyboard ? 'text' : 'none'}
        maxFontSizeMultiplier={BAR_SCALE}
        onTouchEnd={() => setSoftKeyboard(true)}
        onChangeText={change}
        onKeyPress={submitOnTab}
        onEndEditing={submitOnFocusLost}
        onSubmitEditing={submit}
      >
        {!!form.values.code && (
          <IconButton icon="arrow-right" label={t('codeField.checkCode')} onPress={submit} />
        )}
        <IconButton
          icon={softKeyboard ? 'keyboard-close' : 'keyboard-outline'}
          label={softKeyboard ? t('codeField.hideKeyboard') : t('codeField.showKeyboard')}
          onPress={() => setSoftKeyboard(!softKeyboard)}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...COLUMN, padding: 8 } });
