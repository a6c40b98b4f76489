import { mapValues, once } from 'es-toolkit';
import { chatWith, newMessage } from './chat.ts';
import { bodyOf } from './client.ts';
import {
  newCalendarCode,
  newEvent,
  newInviteCode,
  newOfficialEvent,
  newPrivateEvent,
  rsvp,
} from './events.ts';
import { flagged, suspend } from './moderation.ts';
import { newOffer } from './offers.ts';
import { newDog, newOwner } from './owners.ts';
import { newPhoto } from './photos.ts';
import { newPlace, newSuggestedEdit, verifiedPlace } from './places.ts';
import { newReport } from './reports.ts';
import { newFlag } from './safety.ts';
import { newTicket } from './tickets.ts';
import { hoursAfter } from './times.ts';

/** The server's time: a morning in Austin. The events are that afternoon, so check-in is open. */
export const NOW = '2040-03-01T15:00:00Z';
export const start = hoursAfter(NOW, 4);

/**
 * What the access table's paths name, each made when first asked for. The partner's organization
 * owns the official event and the offer. The rest belongs to the author.
 */
export function accessRecords({ partner, staff }) {
  async function withGuest(event) {
    bodyOf(await rsvp(await the.guest(), event, 'going'));
    return event;
  }

  const the = mapValues(
    {
      author: () => newOwner(),
      guest: () => newOwner(),
      organization: () => partner.partnerId,
      suspendedOwner: async () => {
        bodyOf(await suspend(staff, await the.guest()));
        return the.guest();
      },

      dog: async () => (await the.author()).dog,
      guestsDog: async () => (await the.guest()).dog,
      hiddenDog: async () => newDog(await the.author(), { visible: false }),
      dogPhoto: async () => (await the.dog()).photoKeys[0],
      chat: async () => chatWith(await the.author(), await the.guest()),
      chatPhoto: async () => {
        const imageKey = await newPhoto(await the.author());
        return (await newMessage(await the.author(), await the.chat(), { imageKey })).imageKey;
      },
      reportedPhoto: async () => {
        const [key, chat] = [await the.chatPhoto(), await the.chat()];
        await newFlag(await the.guest(), 'user', await the.author(), { conversationId: chat.id });
        return key;
      },

      place: async () => newPlace(await the.author()),
      verifiedPlace: () => verifiedPlace(staff),
      edit: async () => newSuggestedEdit(await the.author(), await the.place(), { policy: 'New' }),

      event: async () => withGuest(await newEvent(await the.author(), { start })),
      privateEvent: async () => newPrivateEvent(await the.author(), [await the.guest()], { start }),
      officialEvent: async () =>
        withGuest(await newOfficialEvent(partner, { start, coverKey: await newPhoto(partner) })),
      calendarCode: async () => newCalendarCode(await the.author(), await the.privateEvent()),
      inviteCode: async () => newInviteCode(await the.author(), await the.privateEvent()),

      report: async () => newReport(await the.author(), { lastSeenAt: NOW }),
      offer: () => newOffer(partner),
      ticket: async () => newTicket(await the.author()),

      ofDog: () => 'dog',
      ofEvent: () => 'event',
      flaggedDog: async () => flagged('dog', await the.dog()),
      flaggedOfficialEvent: async () => flagged('event', await the.officialEvent()),
      flaggedPrivateEvent: async () => {
        await newFlag(await the.guest(), 'event', await the.privateEvent());
        return the.privateEvent();
      },
    },
    once,
  );
  return the;
}
