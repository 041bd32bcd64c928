import { object, string } from 'yup';
import { LABEL_MAX_LENGTH } from '../../../rules/limits.js';
import { serverOrigin } from '../connection/address.js';

export const signInSchema = object({
  server: string()
    .trim()
    .required('Enter the server address that your organizer gave you.')
    .test(
      'origin',
      'Enter a secure address, like https://door.example.org',
      (text) => !text || serverOrigin(text) !== null,
    ),
  email: string().trim().required('Enter your e-mail.').email('That is not an e-mail address.'),
  password: string().required('Enter your password.'),
});

export const invitationSchema = object({
  displayName: string()
    .trim()
    .required('Enter your name.')
    .max(LABEL_MAX_LENGTH, 'That name is too long.'),
});
