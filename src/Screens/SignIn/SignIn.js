import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Button, IconButton } from '../../component/base/Button.js';
import { Field } from '../../component/base/Field.js';
import { Notice } from '../../component/base/Notice.js';
import { t, useLanguage } from '../../component/language/language.js';
import { signInSchema } from '../../redux/account/forms.js';
import { signIn } from '../../redux/account/signIn.js';
import { serverOrigin } from '../../redux/connection/address.js';
import { selectAccount } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { fieldError } from '../shared/accountWords.js';
import { SignInProblem } from '../shared/SignInProblem.js';
import { StrandedNotice } from '../shared/StrandedNotice.js';
import { WelcomePage } from '../shared/WelcomePage.js';
import { OWN_SERVER } from '../shared/ownServer';

/** @typedef {import('react-native').TextInput | null} Input */

const removalNotices = () => ({
  account_deleted: {
    title: t('signIn.accountDeleted'),
    detail: t('signIn.dataRemovedFrom'),
  },
  data_removed: {
    title: t('signIn.dataRemovedFromPhone'),
    detail: t('signIn.nothingChangedOn'),
  },
});

const SCHEMA = OWN_SERVER ? signInSchema.omit(['server']) : signInSchema;

/** @param {import('../shared/routes.js').ScreenProps & {lastEmail: string}} props */
export function SignIn({ navigation, lastEmail }) {
  useLanguage();
  const store = useAppStore();
  const { server: lastServer, farewell } = useAppSelector(selectAccount);
  const [problem, setProblem] = useState(
    /** @type {import('../../redux/account/signIn.js').SignInProblem | null} */ (null),
  );
  const [passwordShown, setPasswordShown] = useState(false);
  const email = useRef(/** @type {Input} */ (null));
  const password = useRef(/** @type {Input} */ (null));

  const form = useFormik({
    initialValues: {
      server: OWN_SERVER ?? lastServer,
      email: farewell ? '' : lastEmail,
      password: '',
    },
    validationSchema: SCHEMA,
    async onSubmit(values) {
      setProblem(null);
      setProblem(await signIn(store, values));
    },
  });
  const submit = () => form.isSubmitting || form.submitForm();
  /** @param {keyof typeof form.values} name */
  const bind = (name) => ({
    testID: name,
    value: form.values[name],
    error: fieldError(form, name),
    onChangeText: form.handleChange(name),
  });

  return (
    <WelcomePage
      title={t('common.checkinScanner')}
      detail={t('signIn.useSigninFrom')}
      showEnd={problem !== null}
    >
      {farewell && <Notice tone="good" {...removalNotices()[farewell]} />}
      <StrandedNotice />
      {!OWN_SERVER && (
        <Field
          {...bind('server')}
          label={t('signIn.serverAddress')}
          placeholder="door.example.org"
          inputMode="url"
          enterKeyHint="next"
          onSubmitEditing={() => email.current?.focus()}
        />
      )}
      <Field
        {...bind('email')}
        ref={email}
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        {...bind('password')}
        ref={password}
        label={t('signIn.password')}
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      >
        <IconButton
          icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
          label={passwordShown ? t('signIn.hideWhatTyped') : t('signIn.showWhatTyped')}
          onPress={() => setPasswordShown(!passwordShown)}
        />
      </Field>
      {problem && <SignInProblem problem={problem} server={serverOrigin(form.values.server)} />}
      <Button
        testID="sign-in"
        kind="main"
        label={t('signIn.signIn')}
        busy={form.isSubmitting}
        onPress={submit}
      />
      <Button
        testID="scan-invitation"
        icon="qrcode-scan"
        label={t('signIn.scanPasteInvitation')}
        onPress={() => navigation.navigate('InvitationCamera')}
      />
    </WelcomePage>
  );
}
