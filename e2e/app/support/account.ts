import { waitFor } from '@testing-library/react-native';

/** Waits until the server's copy of the account has these fields. */
export const expectAccount = (owner, fields) =>
  waitFor(async () => expect((await owner.get('/me')).body).toMatchObject(fields));

export const storedOn = (phone) => [...phone.stored.values()].join();

/** Waits until the words are in the phone's storage, where a restart would find them. */
export const expectStored = (phone, words) =>
  waitFor(() => expect(storedOn(phone)).toContain(words));
