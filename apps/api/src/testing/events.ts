import { allItems, bodyOf } from './client.ts';
import { newOwner } from './owners.ts';
import { AUSTIN } from './points.ts';
import { hoursAfter, hoursFromNow } from './times.ts';

/** A public event in Austin, two hours long and three days away. */
export function eventFields({ start = hoursFromNow(72), ...fields } = {}) {
  return {
    title: 'Saturday zoomies',
    start,
    end: hoursAfter(start, 2),
    point: AUSTIN,
    address: '2100 Shore Dr',
    visibility: 'public',
    capacity: 20,
    ...fields,
  };
}

export const newEvent = async (host, fields) =>
  bodyOf(await host.post('/events', eventFields(fields)));

export const newPrivateEvent = (host, invitees = [], fields = {}) =>
  newEvent(host, { visibility: 'private', inviteeIds: invitees.map(({ id }) => id), ...fields });

export const newOfficialEvent = (organizer, fields) =>
  newEvent(organizer, { title: 'Spring Rescue Walk', official: true, ...fields });

export const rsvp = (owner, event, response, dogIds) =>
  owner.put(`/events/${event.id}/rsvp`, { response, dogIds });

/** A new owner who has answered a public event. */
export async function newGuest(event, response = 'going', account = {}) {
  const guest = await newOwner(account);
  bodyOf(await rsvp(guest, event, response));
  return guest;
}

export const eventSeenBy = async (owner, event) => bodyOf(await owner.get(`/events/${event.id}`));

export const guestsSeenBy = (owner, event, query = '') =>
  allItems(owner, `/events/${event.id}/guests${query}`);

export const eventTitles = async (owner, path) =>
  (await allItems(owner, path)).map(({ title }) => title);

const codeIn = (reply) => bodyOf(reply).url.split('/').at(-1);

export const newInviteCode = async (host, event) =>
  codeIn(await host.post(`/events/${event.id}/invite-link`));

export const newCalendarCode = async (owner, event) =>
  codeIn(await owner.post(`/events/${event.id}/calendar-link`));
