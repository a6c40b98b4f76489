import { checkGuestIn } from '@wagabout/api/events/guests/roster';
import { answerEvent } from '@wagabout/api/events/guests/seats';
import { announce } from '@wagabout/api/events/hosting/announcements';
import { createEvent } from '@wagabout/api/events/hosting/hosting';
import type { Context } from '@wagabout/api/platform/context';
import type { Viewer } from '@wagabout/api/platform/viewer';
import { toInstant, toWallClock, type EventFields } from '@wagabout/contract';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { nextSaturday } from 'date-fns/nextSaturday';
import { parseISO } from 'date-fns/parseISO';
import { actAs, DAY, minutesAgo, uploadArt } from './acting.ts';
import { placeIdOf } from './places.ts';

const TIME_ZONE = 'America/Chicago';
const TODAY = parseISO(toWallClock(new Date(), TIME_ZONE).date);
const SATURDAY = nextSaturday(TODAY);

interface SampleEvent extends Pick<EventFields, 'title' | 'description' | 'capacity' | 'link'> {
  host: string;
  place: string;
  when: [day: Date, start: string, end: string];
  hasCover?: boolean;
  /** Makes it private. */
  invited?: string[];
  going?: string[];
  maybe?: string[];
  waitlisted?: string[];
  checkedIn?: string[];
  announcement?: string;
}

// prettier-ignore
const EVENTS: SampleEvent[] = [
  {
    title: 'Spring Rescue Walk', host: 'Dana', place: 'Lakeside Park', when: [SATURDAY, '09:00', '11:30'],
    description: 'An easy 3 km loop by the lake. Meet our adoptable dogs at the finish.',
    capacity: 120, hasCover: true, link: 'https://rescue.example/walk',
    going: ['Jordan', 'Elena', 'Luis', 'Tess', 'Marcus', 'Mei', 'Omar', 'Ruth', 'Diego', 'Naomi', 'Imani', 'Zoë'],
    maybe: ['Priya', 'Theo'], announcement: 'We’ll meet by the north gate. Look for the green tent.',
  },
  {
    title: 'Foster open day', host: 'Dana', place: 'Good Boy Coffee', when: [TODAY, '08:00', '23:55'],
    description: 'Drop in any time to meet our foster dogs and the families who look after them.', capacity: 40,
    going: ['Hannah', 'Priya', 'Andre', 'Rosa', 'Wes', 'Zoë'], maybe: ['Felix'], checkedIn: ['Hannah', 'Andre'],
  },
  {
    title: 'Adoption afternoon', host: 'Dana', place: 'The Thirsty Hound', when: [addDays(SATURDAY, 14), '13:00', '16:00'],
    description: 'Twenty dogs are looking for a couch. Bring yours along to help you choose.',
    capacity: 60, link: 'https://rescue.example/adopt', going: ['Caleb', 'Yuki', 'Grant', 'Aisha'],
  },
  {
    title: 'New in town pack walk', host: 'Morgan', place: 'Lakeside Park', when: [addDays(SATURDAY, 22), '09:30', '11:00'],
    description: 'Just moved here, or just got a dog? Come and meet the neighbors.', capacity: 30, going: ['Owen', 'Leah'],
  },
  {
    title: 'Saturday zoomies', host: 'Hannah', place: 'Cedar Creek Dog Run', when: [SATURDAY, '10:00', '11:30'],
    description: 'High-energy dogs, a fenced field and a bag of tennis balls.', capacity: 8,
    going: ['Sam', 'Marcus', 'Luis', 'Ruth', 'Elena'], announcement: 'The field is muddy, so bring a towel.',
  },
  {
    title: 'Pups and pints', host: 'Marcus', place: 'The Thirsty Hound', when: [addDays(SATURDAY, 1), '15:00', '17:00'],
    description: 'I booked the big table in the yard.', capacity: 6,
    going: ['Jordan', 'Tess', 'Omar', 'Andre', 'Mei'], waitlisted: ['Felix'],
  },
  {
    title: 'Puppy social hour', host: 'Sam', place: 'Good Boy Coffee', when: [addDays(SATURDAY, 7), '11:00', '12:00'],
    description: 'For young dogs, and patient older ones who can show them how it’s done.', capacity: 12,
    going: ['Mei', 'Luis', 'Rosa', 'Caleb'], maybe: ['Hannah'],
  },
  {
    title: 'Waffles turns three', host: 'Jordan', place: 'Cedar Creek Dog Run', when: [addDays(SATURDAY, 8), '16:00', '17:30'],
    description: 'There will be a peanut butter cake. No presents, please.', capacity: 8,
    invited: ['Sam', 'Priya', 'Hannah', 'Tess'], going: ['Hannah', 'Tess'],
  },
  {
    title: 'Biscuit and Koda’s lake swim', host: 'Sam', place: 'Lakeside Park', when: [addDays(TODAY, -2), '08:00', '09:00'],
    capacity: 4, invited: ['Elena', 'Andre'], going: ['Elena', 'Andre'],
  },
];

function instantOf(day: Date, time: string): string {
  const date = formatISO(day, { representation: 'date' });
  return new Date(Number(toInstant({ date, time }, TIME_ZONE))).toISOString();
}

async function fieldsOf(context: Context, host: Viewer, sample: SampleEvent): Promise<EventFields> {
  const [day, start, end] = sample.when;
  const inviteeIds: string[] = [];
  for (const name of sample.invited ?? []) inviteeIds.push((await actAs(context, name)).id);

  return {
    ...sample,
    start: instantOf(day, start),
    end: instantOf(day, end),
    placeId: await placeIdOf(context, sample.place),
    visibility: sample.invited ? 'private' : 'public',
    inviteeIds,
    official: host.partnerId !== null,
    coverKey: sample.hasCover ? await uploadArt(context, host, 'park-cover') : null,
  };
}

export async function addEvents(context: Context): Promise<void> {
  for (const sample of EVENTS) {
    const isAhead = sample.when[0] > TODAY;
    const earlier = minutesAgo(context, (isAhead ? 1 : 3) * DAY);
    const host = await actAs(context, sample.host);
    const { id } = await createEvent(earlier, host, await fieldsOf(context, host, sample));

    for (const response of ['going', 'maybe', 'waitlisted'] as const) {
      for (const name of sample[response] ?? []) {
        await answerEvent(earlier, await actAs(context, name), id, { response });
      }
    }
    for (const name of sample.checkedIn ?? []) {
      await checkGuestIn(context, host, { id, userId: (await actAs(context, name)).id }, true);
    }
    if (sample.announcement)
      await announce(minutesAgo(context, 180), host, id, sample.announcement);
  }
}
