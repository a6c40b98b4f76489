import { act, waitFor } from '@testing-library/react-native';
import { inboxOf } from '@wagabout/api/testing/chat';
import { signedOut } from '@wagabout/api/testing/client';
import { newEvent, newGuest } from '@wagabout/api/testing/events';
import { queueOf } from '@wagabout/api/testing/moderation';
import { newOwner, newStaff } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { Platform, RefreshControl } from 'react-native';
import { openEventAs, textOf } from './support/events';
import { isShown, shown, tap, tapThrough, type } from './support/gestures';

const ONE_PAGE = 20;

let host, sam, event;
beforeEach(async () => {
  [host, sam] = await Promise.all([newOwner({ displayName: 'Priya' }), newOwner()]);
  event = await newEvent(host, { placeId: (await newPlace(host)).id });
});

const announce = (text) => host.post(`/events/${event.id}/announcements`, { text });

async function expectMessageToReach(recipient) {
  await type('Message', 'Is there parking?');
  await tap('Send');
  await waitFor(async () =>
    expect(await inboxOf(recipient)).toMatchObject([
      { lastMessage: { text: 'Is there parking?' } },
    ]),
  );
}

test('on an iPhone, Add to calendar gives Safari a link to the calendar file', async () => {
  const phone = await openEventAs(sam, event);

  await tap('Add to calendar');

  await waitFor(() => expect(phone.opened).toHaveLength(1));
  const { body } = await signedOut.get(new URL(phone.opened[0]).pathname);
  expect(body).toContain(`UID:${event.id}`);
});

test('on Android, Add to calendar opens the calendar file in another app', async () => {
  const phone = await openEventAs(sam, event);
  await shown('Add to calendar');

  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await tap('Add to calendar');
  platform.restore();

  await waitFor(() => expect(phone.opened).toMatchObject([{ mimeType: 'text/calendar' }]));
  expect(textOf(phone.opened[0])).toContain(`UID:${event.id}`);
});

test('Directions opens the way to the venue in the maps app', async () => {
  const phone = await openEventAs(sam, event);

  await tap('Directions');

  const { lat, lng } = event.point;
  await waitFor(() => expect(phone.opened).toEqual([expect.stringContaining(`${lat},${lng}`)]));
});

test('Report puts the event before staff', async () => {
  await openEventAs(sam, event);

  await tapThrough('More actions', 'Report', 'Spam or a scam', 'Send report');

  await shown('Thanks. Our team will take a look.');
  expect(await queueOf(await newStaff())).toMatchObject([{ targetType: 'event', id: event.id }]);
});

test('an owner messages the host', async () => {
  await openEventAs(sam, event);

  await tapThrough('More actions', 'Message the host');

  await expectMessageToReach(host);
});

test('the host messages a guest who has no dog', async () => {
  const guest = await newGuest(event, 'going', { displayName: 'Omar', dog: null });
  await openEventAs(host, event, 'Mine');

  await tapThrough('2 going', 'Omar', 'Message Omar');

  await expectMessageToReach(guest);
});

test('Show more reaches the oldest announcement', async () => {
  await announce('Bring water');
  for (let n = 0; n < ONE_PAGE; n++) await announce(`Update ${n}`);
  await openEventAs(sam, event);

  await tap('Show more');

  await shown('Bring water');
  expect(isShown('Show more')).toBe(false);
});

test('Show more reaches the last event at a busy place', async () => {
  const { placeId, venueName } = event;
  for (let n = 1; n < ONE_PAGE; n++)
    await newEvent(host, { placeId, title: 'Fetch', start: event.end });
  await newEvent(host, { placeId, title: 'Far-off picnic', start: '2094-03-07T21:00:00Z' });
  await openEventAs(sam, event);

  await tapThrough(venueName, 'Show more');

  expect(await shown('Far-off picnic')).toBeOnTheScreen();
});

test('pulling down shows news to an owner who has not answered', async () => {
  await announce('Bring water');
  const phone = await openEventAs(sam, event);
  await shown('Bring water');
  await phone.untilConnected();
  await newGuest(event);
  await announce('Look for the green tent');

  await act(async () => RefreshControl.latestRef.props.onRefresh());

  await shown('Look for the green tent');
  expect(await shown('2 going')).toBeOnTheScreen();
});
