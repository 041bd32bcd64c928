/** Each message is a key in the catalogues. */
import { object, string } from 'yup';
import { LABEL_MAX_LENGTH } from '../../../rules/limits.js';
import { serverOrigin } from '../connection/address.js';

export const signInSchema = object({
  server: string()
    .trim()
    .required('signIn.enterServerAddress')
    .test('origin', 'signIn.enterSecureAddress', (text) => !text || serverOrigin(text) !== null),
  email: string().trim().required('signIn.enterYourEmail').email('signIn.notEmailAddress'),
  password: string().required('signIn.enterYourPassword'),
});

export const invitationSchema = object({
  displayName: string()
    .trim()
    .required('signIn.enterYourName')
    .max(LABEL_MAX_LENGTH, 'signIn.nameTooLong'),
});
