import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareGuests(names) {
  const bytes = new TextEncoder().encode(names);
  await sharing.shareFile({ name: 'guests.csv', mimeType: 'text/csv', bytes });
  return new File(shareAsync.mock.lastCall[0]);
}

test('text goes to the share sheet as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Come to the park');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Come to the park' });
});

test('a file goes to the share sheet with its name and type', async () => {
  const file = await shareGuests('Sam');

  expect(file.name).toBe('guests.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
});

test('a file shared again holds only its new content', async () => {
  await shareGuests('Sam, Priya');

  const file = await shareGuests('Sam');

  expect(await file.text()).toBe('Sam');
});

async function openCalendarFile({ hasCalendarApp }) {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(hasCalendarApp);
  await sharing.openFile({ name: 'event.ics', mimeType: 'text/calendar', bytes: new Uint8Array() });
}

test('a file opens in the app for its type', async () => {
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

  await openCalendarFile({ hasCalendarApp: true });

  expect(preview).toHaveBeenCalledWith({ mimeType: 'text/calendar' });
});

test('a file that no app opens goes to the share sheet', async () => {
  await openCalendarFile({ hasCalendarApp: false });

  expect(shareAsync.mock.lastCall[0]).toMatch(/event\.ics$/);
});

test('clearing the cache removes the files that were shared', async () => {
  const file = await shareGuests('Sam');

  await sharing.clearCache();

  expect(file.exists).toBe(false);
});
