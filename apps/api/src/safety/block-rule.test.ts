import { describe, expect, test } from 'vitest';
import { newChat, newMessage } from '../testing/chat.ts';
import { bodyOf } from '../testing/client.ts';
import { newEvent, newInviteCode, newPrivateEvent, rsvp } from '../testing/events.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOwner } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { block } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { wag } from '../testing/wags.ts';

serverForTests();

/** Sam has met Priya in every way that the app allows. */
async function newAcquaintances() {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Hi!');
  await wag(priya, sam);
  const place = await newPlace(priya);
  const hers = await newEvent(priya, { placeId: place.id, point: undefined, address: undefined });
  const anothers = await newEvent(await newOwner());
  await Promise.all([rsvp(sam, hers, 'going'), rsvp(priya, anothers, 'going')]);
  return { sam, priya, chat, place, hers, anothers };
}

async function pathsThatName(owner, viewer, paths) {
  const bodies = await Promise.all(paths.map(async (path) => bodyOf(await viewer.get(path))));
  return paths.filter((_path, index) => JSON.stringify(bodies[index]).includes(owner.id));
}

describe.each([
  ['the blocker', ({ sam, priya }) => block(sam, priya)],
  ['the blocked owner', ({ sam, priya }) => block(priya, sam)],
])('for %s', (_side, separate) => {
  test('no list names the other', async () => {
    const { sam, priya, place, anothers } = await newAcquaintances();
    const lists = [
      '/dogs/nearby',
      '/matches/today',
      '/conversations',
      '/notifications',
      '/notifications/unshown',
      '/invitees',
      '/events?view=discover',
      '/events?view=mine',
      `/places/${place.id}/events`,
      `/events/${anothers.id}/guests`,
    ];
    expect(await pathsThatName(priya, sam, lists)).toEqual(lists);

    await separate({ sam, priya });

    expect(await pathsThatName(priya, sam, lists)).toEqual([]);
  });

  test('nothing of the other’s can be reached by its id', async () => {
    const { sam, priya, chat, hers } = await newAcquaintances();
    const code = await newInviteCode(priya, await newPrivateEvent(priya));

    await separate({ sam, priya });

    for (const [status, method, path, body] of [
      [404, 'get', `/dogs/${priya.dog.id}`],
      [403, 'post', `/dogs/${priya.dog.id}/wag`, {}],
      [403, 'post', '/conversations', { userId: priya.id }],
      [403, 'get', `/conversations/${chat.id}`],
      [403, 'get', `/conversations/${chat.id}/messages`],
      [404, 'get', `/events/${hers.id}`],
      [404, 'get', `/events/${hers.id}/guests`],
      [404, 'get', `/events/${hers.id}/announcements`],
      [404, 'get', `/events/${hers.id}/calendar.ics`],
      [404, 'put', `/events/${hers.id}/rsvp`, { response: 'going' }],
      [404, 'post', `/invite-links/${code}/accept`],
    ]) {
      expect((await sam[method](path, body)).status, path).toBe(status);
    }
  });

  test('news of the other’s events leaves Activity, though it names no owner', async () => {
    const { sam, priya, hers } = await newAcquaintances();
    bodyOf(await priya.post(`/events/${hers.id}/cancel`));

    await separate({ sam, priya });

    expect(await activityOf(sam)).toEqual([]);
  });
});
