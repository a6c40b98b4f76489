import { randomUUID } from 'node:crypto';
import { NOW, start } from './access-records.ts';
import { eventFields } from './events.ts';
import { offerFields } from './offers.ts';
import { dogFields } from './owners.ts';
import { TINY_PNG, formWith, upload } from './photos.ts';
import { placeFields } from './places.ts';
import { AUSTIN } from './points.ts';
import { reportFields } from './reports.ts';

const aboutGuest =
  (toBody) =>
  async ({ the }) =>
    toBody((await the.guest()).id);
const chatWithGuest = aboutGuest((userId) => ({ userId }));
const inviteGuest = aboutGuest((id) => ({ inviteeIds: [id] }));
const flagOnGuest = aboutGuest((targetId) => ({ targetType: 'user', targetId, reason: 'Spam' }));

/** A caller who may not upload gets a key of no photo, and should be refused before it matters. */
const photoOf = async (caller) => (await upload(caller, TINY_PNG)).body.key ?? randomUUID();
const dogOfCaller = async ({ caller }) => dogFields(caller, { photoKeys: [await photoOf(caller)] });
const reportOfCaller = async ({ caller }) =>
  reportFields(caller, { photoKey: await photoOf(caller), lastSeenAt: NOW });

/** The author is the owner whose records these are. The other owner has nothing to do with them. */
export const CALLERS = [
  'signedOut',
  'suspended',
  'author',
  'otherOwner',
  'partner',
  'otherPartner',
  'staff',
];

/** The status that each of the CALLERS gets, the request, and its body. `:names` are records. */
// prettier-ignore
export const ACCESS_TABLE = [
  // Public pages
  [[200, 200, 200, 200, 200, 200, 200], 'GET /'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /terms'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /privacy'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /credits'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /icon.png'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /health'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /.well-known/apple-app-site-association'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /.well-known/assetlinks.json'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /p/:place'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /i/:inviteCode'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /e/:officialEvent'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /e/:officialEvent/cover.jpg'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /e/:officialEvent/calendar.ics'],
  [[404, 404, 404, 404, 404, 404, 404], 'GET /e/:privateEvent'],
  [[404, 404, 404, 404, 404, 404, 404], 'GET /e/:privateEvent/calendar.ics'],
  [[200, 200, 200, 200, 200, 200, 200], 'GET /calendar-links/:calendarCode'],

  // Accounts
  [[200, 200, 200, 200, 200, 200, 200], 'POST /auth/session', { idToken: 'someone' }],
  [[401, 204, 204, 204, 204, 204, 204], 'DELETE /auth/session'],
  [[401, 200, 200, 200, 200, 200, 200], 'GET /me'],
  [[401, 204, 204, 204, 204, 204, 204], 'DELETE /me'],
  [[401, 403, 200, 200, 200, 200, 200], 'PATCH /me', { radiusKm: 5 }],
  [[401, 403, 200, 200, 200, 200, 200], 'PUT /me/location', AUSTIN],
  [[401, 403, 200, 200, 200, 200, 200], 'DELETE /me/location'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /me/blocks'],
  [[401, 403, 204, 204, 204, 204, 204], 'PUT /me/blocks/:guest'],
  [[401, 403, 204, 204, 204, 204, 204], 'DELETE /me/blocks/:guest'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /flags', flagOnGuest],
  [[401, 403, 101, 101, 101, 101, 101], 'GET /ws'],

  // Photos
  [[401, 403, 201, 201, 201, 201, 201], 'POST /media', formWith(TINY_PNG)],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /media/:dogPhoto'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /media/:chatPhoto'],
  [[401, 403, 200, 404, 404, 404, 200], 'GET /media/:reportedPhoto'],

  // Dogs
  [[401, 403, 200, 200, 200, 200, 200], 'GET /me/dogs'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /dogs/nearby'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /matches/today'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /dogs/:dog'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /dogs/:hiddenDog'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /dogs', dogOfCaller],
  [[401, 403, 200, 404, 404, 404, 404], 'PATCH /dogs/:dog', { name: 'Rex' }],
  [[401, 403, 204, 404, 404, 404, 404], 'DELETE /dogs/:dog'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /dogs/:guestsDog/wag'],

  // Chat and notifications
  [[401, 403, 200, 200, 200, 200, 200], 'POST /conversations', chatWithGuest],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /conversations'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /conversations/unread'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /conversations/:chat'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /conversations/:chat/messages'],
  [[401, 403, 204, 404, 404, 404, 404], 'PUT /conversations/:chat/read', { seq: 1 }],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /notifications'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /notifications/unread-count'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /notifications/unshown'],
  [[401, 403, 204, 204, 204, 204, 204], 'POST /notifications/read', { through: NOW }],
  [[401, 403, 204, 204, 204, 204, 204], 'POST /notifications/shown', { ids: [] }],

  // Places
  [[401, 403, 200, 200, 200, 200, 200], 'GET /geocode?q=Austin'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /directions?lat=30&lng=-97&name=Park'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /places'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /places/nearest?lat=30&lng=-97'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /places/:place'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /places/:place/events'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /places', placeFields()],
  [[401, 403, 200, 403, 200, 200, 200], 'PATCH /places/:place', { name: 'Oak Park' }],
  [[401, 403, 403, 403, 200, 200, 200], 'PATCH /places/:verifiedPlace', { name: 'Oak Park' }],
  [[401, 403, 200, 200, 200, 200, 200], 'POST /places/:place/confirm'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /places/:place/suggested-edits', { policy: 'Leashes on.' }],

  // Events and partners
  [[401, 403, 200, 200, 200, 200, 200], 'GET /events?view=discover'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /time-zone?lat=30&lng=-97'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /invitees'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /events', eventFields({ start })],
  [[401, 403, 403, 403, 201, 201, 201], 'POST /events', eventFields({ start, official: true })],
  [[401, 403, 200, 200, 200, 200, 200], 'POST /invite-links/:inviteCode/accept'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /events/:event'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /events/:privateEvent'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /events/:event/calendar.ics'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /events/:privateEvent/calendar.ics'],
  [[401, 403, 200, 200, 200, 200, 200], 'POST /events/:event/calendar-link'],
  [[401, 403, 200, 404, 404, 404, 404], 'POST /events/:privateEvent/calendar-link'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /events/:event/guests'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /events/:privateEvent/guests'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /events/:event/announcements'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /events/:privateEvent/announcements'],
  [[401, 403, 200, 200, 200, 200, 200], 'PUT /events/:event/rsvp', { response: 'going' }],
  [[401, 403, 200, 404, 404, 404, 404], 'PUT /events/:privateEvent/rsvp', { response: 'going' }],
  [[401, 403, 200, 403, 403, 403, 403], 'PATCH /events/:event', { capacity: 9 }],
  [[401, 403, 200, 404, 404, 404, 404], 'PATCH /events/:privateEvent', { capacity: 9 }],
  [[401, 403, 403, 403, 200, 403, 200], 'PATCH /events/:officialEvent', { capacity: 9 }],
  [[401, 403, 200, 403, 403, 403, 403], 'POST /events/:event/cancel'],
  [[401, 403, 200, 404, 404, 404, 404], 'POST /events/:privateEvent/cancel'],
  [[401, 403, 403, 403, 200, 403, 200], 'POST /events/:officialEvent/cancel'],
  [[401, 403, 201, 403, 403, 403, 403], 'POST /events/:event/host-again'],
  [[401, 403, 201, 404, 404, 404, 404], 'POST /events/:privateEvent/host-again'],
  [[401, 403, 403, 403, 201, 403, 201], 'POST /events/:officialEvent/host-again'],
  [[401, 403, 200, 403, 403, 403, 403], 'GET /events/:event/attendees.csv'],
  [[401, 403, 200, 404, 404, 404, 404], 'GET /events/:privateEvent/attendees.csv'],
  [[401, 403, 403, 403, 200, 403, 200], 'GET /events/:officialEvent/attendees.csv'],
  [[401, 403, 204, 403, 403, 403, 403], 'DELETE /events/:event/guests/:guest'],
  [[401, 403, 204, 404, 404, 404, 404], 'DELETE /events/:privateEvent/guests/:guest'],
  [[401, 403, 403, 403, 204, 403, 204], 'DELETE /events/:officialEvent/guests/:guest'],
  [[401, 403, 200, 403, 403, 403, 403], 'PUT /events/:event/guests/:guest/check-in', { checkedIn: true }],
  [[401, 403, 200, 404, 404, 404, 404], 'PUT /events/:privateEvent/guests/:guest/check-in', { checkedIn: true }],
  [[401, 403, 403, 403, 200, 403, 200], 'PUT /events/:officialEvent/guests/:guest/check-in', { checkedIn: true }],
  [[401, 403, 200, 403, 403, 403, 403], 'POST /events/:event/invitations', inviteGuest],
  [[401, 403, 200, 404, 404, 404, 404], 'POST /events/:privateEvent/invitations', inviteGuest],
  [[401, 403, 403, 403, 200, 403, 200], 'POST /events/:officialEvent/invitations', inviteGuest],
  [[401, 403, 200, 403, 403, 403, 403], 'POST /events/:event/invite-link'],
  [[401, 403, 200, 404, 404, 404, 404], 'POST /events/:privateEvent/invite-link'],
  [[401, 403, 403, 403, 200, 403, 200], 'POST /events/:officialEvent/invite-link'],
  [[401, 403, 204, 403, 403, 403, 403], 'DELETE /events/:event/invite-link'],
  [[401, 403, 204, 404, 404, 404, 404], 'DELETE /events/:privateEvent/invite-link'],
  [[401, 403, 403, 403, 204, 403, 204], 'DELETE /events/:officialEvent/invite-link'],
  [[401, 403, 201, 403, 403, 403, 403], 'POST /events/:event/announcements', { text: 'Hello' }],
  [[401, 403, 201, 404, 404, 404, 404], 'POST /events/:privateEvent/announcements', { text: 'Hello' }],
  [[401, 403, 403, 403, 201, 403, 201], 'POST /events/:officialEvent/announcements', { text: 'Hello' }],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /partners/:organization'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /partners/:organization/events'],
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/events'],
  [[401, 403, 403, 403, 200, 403, 200], 'PATCH /staff/partners/:organization', { description: 'A rescue' }],

  // Lost and found
  [[401, 403, 200, 200, 200, 200, 200], 'GET /reports'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /me/reports'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /reports/:report'],
  [[401, 403, 201, 201, 201, 201, 201], 'POST /reports', reportOfCaller],
  [[401, 403, 200, 403, 403, 403, 403], 'POST /reports/:report/resolve'],
  [[401, 403, 200, 403, 403, 403, 403], 'POST /reports/:report/renew'],

  // News, offers and support
  [[401, 403, 200, 200, 200, 200, 200], 'GET /news'],
  [[401, 403, 200, 200, 200, 200, 200], 'GET /offers'],
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/offers'],
  [[401, 403, 403, 403, 201, 201, 201], 'POST /staff/offers', offerFields()],
  [[401, 403, 403, 403, 200, 403, 200], 'PATCH /staff/offers/:offer', { title: 'Half off' }],
  [[401, 403, 403, 403, 204, 403, 204], 'DELETE /staff/offers/:offer'],
  [[401, 200, 200, 200, 200, 200, 200], 'GET /tickets'],
  [[401, 201, 201, 201, 201, 201, 201], 'POST /tickets', { category: 'issue', message: 'Help' }],
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/tickets'],
  [[401, 403, 403, 403, 200, 200, 200], 'POST /staff/tickets/:ticket/reply', { reply: 'Fixed.' }],
  [[401, 403, 403, 403, 200, 200, 200], 'POST /staff/tickets/:ticket/close'],

  // Moderation
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/counts'],
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/places'],
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/suggested-edits'],
  [[401, 403, 403, 403, 200, 200, 200], 'GET /staff/flags'],
  [[401, 403, 403, 403, 200, 200, 200], 'POST /staff/places/:place/verify'],
  [[401, 403, 403, 403, 204, 204, 204], 'POST /staff/places/:place/remove', { reason: 'Spam' }],
  [[401, 403, 403, 403, 200, 200, 200], 'POST /staff/suggested-edits/:edit/accept'],
  [[401, 403, 403, 403, 204, 204, 204], 'POST /staff/suggested-edits/:edit/decline'],
  [[401, 403, 403, 403, 204, 204, 204], 'POST /staff/flags/:ofDog/:flaggedDog/dismiss'],
  [[401, 403, 403, 403, 204, 204, 204], 'POST /staff/flags/:ofDog/:flaggedDog/uphold', { reason: 'Spam' }],
  [[401, 403, 403, 403, 403, 204, 204], 'POST /staff/flags/:ofEvent/:flaggedOfficialEvent/dismiss'],
  [[401, 403, 403, 403, 403, 403, 204], 'POST /staff/flags/:ofEvent/:flaggedOfficialEvent/uphold', { reason: 'Spam' }],
  [[401, 403, 403, 403, 404, 404, 204], 'POST /staff/flags/:ofEvent/:flaggedPrivateEvent/dismiss'],
  [[401, 403, 403, 403, 404, 404, 204], 'POST /staff/flags/:ofEvent/:flaggedPrivateEvent/uphold', { reason: 'Spam' }],
  [[401, 403, 403, 403, 403, 403, 204], 'POST /staff/users/:guest/suspend', { reason: 'Spam' }],
  [[401, 403, 403, 403, 403, 403, 204], 'POST /staff/users/:suspendedOwner/reinstate'],
  [[401, 403, 403, 403, 403, 403, 200], 'GET /staff/suspensions'],
  [[401, 403, 403, 403, 403, 403, 200], 'GET /staff/actions'],
];
