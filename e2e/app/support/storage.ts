import { waitFor } from '@testing-library/react-native';

export const storedOn = (phone) => [...phone.stored.values()].join();

/** Waits until the words are in the phone's storage, where a restart would find them. */
export const expectStored = (phone, words) => waitFor(() => expect(storedOn(phone)).toMatch(words));
