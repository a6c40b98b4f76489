import { waitFor } from '@testing-library/react-native';
import { shown, tap } from './gestures';

/** Waits until the server's copy of the account has these fields. */
export const expectAccount = (owner, fields) =>
  waitFor(async () => expect((await owner.get('/me')).body).toMatchObject(fields));

/** From any screen or menu that shows Sign out. */
export async function signOut() {
  await tap('Sign out');
  await shown('Sign out of Wagabout?');
  await tap('Sign out');
}
