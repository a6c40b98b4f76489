import {
  announcementEndpoints,
  eventEndpoints,
  eventGuestEndpoints,
  eventPageEndpoints,
  invitationEndpoints,
} from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { timeZoneAt } from '../platform/time-zones.ts';
import { getEvent } from './event-view.ts';
import { inviteMore, listCandidates } from './guests/invitations.ts';
import { acceptInviteLink, makeInviteLink, revokeInviteLink } from './guests/invite-links.ts';
import { removeGuest } from './guests/removal.ts';
import { getRosterFile } from './guests/roster-file.ts';
import { checkGuestIn, listGuests } from './guests/roster.ts';
import { answerEvent } from './guests/seats.ts';
import { announce, listAnnouncements } from './hosting/announcements.ts';
import { cancelEvent } from './hosting/cancelling.ts';
import { editEvent } from './hosting/editing.ts';
import { createEvent, hostAgain } from './hosting/hosting.ts';
import { sendEventRemindersJob } from './hosting/reminders.ts';
import { listEvents, listEventsAtPlace, listOrganizedEvents, listPartnerEvents } from './lists.ts';
import { getCalendarFile } from './sharing/calendar-file.ts';
import { getLinkedCalendarFile, makeCalendarLink } from './sharing/calendar-links.ts';
import {
  getEventPage,
  getInvitePage,
  getPublicCalendarFile,
  getPublicCover,
} from './sharing/share-pages.ts';

export const eventsArea: Area = {
  routes: [
    route(eventEndpoints.list, ({ context, viewer, query }) => listEvents(context, viewer, query)),
    route(eventEndpoints.atPlace, ({ context, viewer, params, query }) =>
      listEventsAtPlace(context, viewer, params.id, query),
    ),
    route(eventEndpoints.ofPartner, ({ context, viewer, params, query }) =>
      listPartnerEvents(context, viewer, params.id, query),
    ),
    route(eventEndpoints.organized, ({ context, viewer, query }) =>
      listOrganizedEvents(context, viewer, query),
    ),
    route(eventEndpoints.get, ({ context, viewer, params }) =>
      getEvent(context, viewer, params.id),
    ),
    route(eventEndpoints.create, ({ context, viewer, body }) => createEvent(context, viewer, body)),
    route(eventEndpoints.update, ({ context, viewer, params, body }) =>
      editEvent(context, viewer, params.id, body),
    ),
    route(eventEndpoints.cancel, ({ context, viewer, params }) =>
      cancelEvent(context, viewer, params.id),
    ),
    route(eventEndpoints.hostAgain, ({ context, viewer, params, body }) =>
      hostAgain(context, viewer, params.id, body),
    ),
    route(eventEndpoints.calendar, ({ context, viewer, params }) =>
      getCalendarFile(context, viewer, params.id),
    ),
    route(eventEndpoints.calendarLink, ({ context, viewer, params }) =>
      makeCalendarLink(context, viewer, params.id),
    ),
    route(eventEndpoints.timeZone, ({ query }) => ({ timeZone: timeZoneAt(query) })),

    route(eventGuestEndpoints.rsvp, ({ context, viewer, params, body }) =>
      answerEvent(context, viewer, params.id, body),
    ),
    route(eventGuestEndpoints.list, ({ context, viewer, params, query }) =>
      listGuests(context, viewer, params.id, query),
    ),
    route(eventGuestEndpoints.remove, ({ context, viewer, params }) =>
      removeGuest(context, viewer, params),
    ),
    route(eventGuestEndpoints.checkIn, ({ context, viewer, params, body }) =>
      checkGuestIn(context, viewer, params, body.checkedIn),
    ),
    route(eventGuestEndpoints.roster, ({ context, viewer, params }) =>
      getRosterFile(context, viewer, params.id),
    ),

    route(invitationEndpoints.candidates, ({ context, viewer, query }) =>
      listCandidates(context, viewer, query),
    ),
    route(invitationEndpoints.invite, ({ context, viewer, params, body }) =>
      inviteMore(context, viewer, params.id, body.inviteeIds),
    ),
    route(invitationEndpoints.makeLink, ({ context, viewer, params }) =>
      makeInviteLink(context, viewer, params.id),
    ),
    route(invitationEndpoints.revokeLink, ({ context, viewer, params }) =>
      revokeInviteLink(context, viewer, params.id),
    ),
    route(invitationEndpoints.acceptLink, ({ context, viewer, params }) =>
      acceptInviteLink(context, viewer, params.code),
    ),

    route(announcementEndpoints.list, ({ context, viewer, params, query }) =>
      listAnnouncements(context, viewer, params.id, query),
    ),
    route(announcementEndpoints.create, ({ context, viewer, params, body }) =>
      announce(context, viewer, params.id, body.text),
    ),

    route(eventPageEndpoints.event, ({ context, params }) => getEventPage(context, params.id)),
    route(eventPageEndpoints.cover, ({ context, params }) => getPublicCover(context, params.id)),
    route(eventPageEndpoints.calendar, ({ context, params }) =>
      getPublicCalendarFile(context, params.id),
    ),
    route(eventPageEndpoints.linkedCalendar, ({ context, params }) =>
      getLinkedCalendarFile(context, params.code),
    ),
    route(eventPageEndpoints.invite, ({ context, params }) => getInvitePage(context, params.code)),
  ],
  jobs: [sendEventRemindersJob],
};
