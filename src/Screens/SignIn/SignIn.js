import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../component/base/Button.js';
import { Field } from '../../component/base/Field.js';
import { Logo } from '../../component/base/Logo.js';
import { Notice } from '../../component/base/Notice.js';
import { Text } from '../../component/base/Text.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { OnInk } from '../../component/theme/Themed.js';
import { signIn } from '../../redux/flows/account.js';
import { signInSchema } from '../../redux/forms.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { INACTIVE_ORGANIZER } from '../shared/AccountNotice.js';
import { OWN_SERVER } from './ownServer';

/** @typedef {import('../../redux/flows/account.js').SignInProblem} SignInProblem */
/** @typedef {import('react-native').TextInput | null} Input */

/** @type {Record<SignInProblem, {title: string, detail: string}>} */
const PROBLEMS = {
  wrong_password: {
    title: 'Wrong e-mail or password',
    detail: 'Check both and try again. Your organizer can set a new password.',
  },
  inactive: INACTIVE_ORGANIZER,
  throttled: { title: 'Too many tries', detail: 'Wait a few minutes, then try again.' },
  unreachable: {
    title: 'The server did not answer',
    detail: 'Signing in needs the network. Check the connection and the address, then try again.',
  },
  insecure: {
    title: 'This address is not secure',
    detail: 'Ask your organizer for one that begins with https://.',
  },
  not_saved: {
    title: 'This phone could not save the sign-in',
    detail: 'Free some storage, then try again.',
  },
};

const SCHEMA = OWN_SERVER ? signInSchema.omit(['server']) : signInSchema;

/** @param {{lastEmail: string}} props */
export function SignIn({ lastEmail }) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const lastServer = useAppSelector((state) => state.account.server);
  const [problem, setProblem] = useState(/** @type {SignInProblem | null} */ (null));
  const [passwordShown, setPasswordShown] = useState(false);
  const page = useRef(/** @type {ScrollView | null} */ (null));
  const email = useRef(/** @type {Input} */ (null));
  const password = useRef(/** @type {Input} */ (null));

  const form = useFormik({
    initialValues: { server: OWN_SERVER ?? lastServer, email: lastEmail, password: '' },
    validationSchema: SCHEMA,
    async onSubmit(values) {
      setProblem(null);
      setProblem(await dispatch(signIn(values)));
    },
  });
  const submit = () => form.isSubmitting || form.submitForm();
  /** @param {keyof typeof form.values} name */
  const bind = (name) => ({
    testID: name,
    value: form.values[name],
    error: form.touched[name] ? form.errors[name] : undefined,
    onChangeText: form.handleChange(name),
  });

  return (
    <View style={styles.screen}>
      <OnInk style={{ height: insets.top }} />
      <ScrollView
        ref={page}
        onContentSizeChange={() => problem && page.current?.scrollToEnd()}
        contentContainerStyle={styles.page}
        keyboardShouldPersistTaps="handled"
      >
        <OnInk style={styles.head}>
          <View style={styles.brand}>
            <Logo />
            <Text role="heading" variant="verdictSmall">
              Check-In Scanner
            </Text>
            <Text tone="muted">Use the sign-in from your organizer.</Text>
          </View>
        </OnInk>
        <View style={[styles.form, { paddingBottom: insets.bottom + 24 }]}>
          {!OWN_SERVER && (
            <Field
              {...bind('server')}
              label="Server address"
              placeholder="door.example.org"
              inputMode="url"
              enterKeyHint="next"
              onSubmitEditing={() => email.current?.focus()}
            />
          )}
          <Field
            {...bind('email')}
            ref={email}
            label="E-mail"
            inputMode="email"
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => password.current?.focus()}
          />
          <Field
            {...bind('password')}
            ref={password}
            label="Password"
            secureTextEntry={!passwordShown}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          >
            <IconButton
              icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
              label={passwordShown ? 'Hide what is typed' : 'Show what is typed'}
              onPress={() => setPasswordShown(!passwordShown)}
            />
          </Field>
          {problem && <Notice tone="danger" {...PROBLEMS[problem]} />}
          <Button
            testID="sign-in"
            kind="main"
            label="Sign in"
            busy={form.isSubmitting}
            onPress={submit}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1 },
  head: { flexGrow: 1, justifyContent: 'flex-end' },
  brand: { ...COLUMN, gap: 6, paddingHorizontal: GUTTER, paddingVertical: 24 },
  form: { ...COLUMN, flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 24 },
});
