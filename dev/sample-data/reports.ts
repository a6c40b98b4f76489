import { listOwnDogs } from '@wagabout/api/dogs/own-dogs';
import type { Context } from '@wagabout/api/platform/context';
import { sendAlertsJob } from '@wagabout/api/reports/alerts';
import { postReport } from '@wagabout/api/reports/own-reports';
import { actAs, DAY, HOUR, minutesAgo, uploadArt } from './acting.ts';
import { fromDowntown } from './city.ts';

const REPORTS = [
  {
    by: 'Grant',
    minutes: 3 * DAY,
    art: 'jack-russell',
    type: 'found',
    description: 'White and tan terrier, red harness. Followed us home from the trailhead.',
    lastSeenPoint: fromDowntown(-7.2, 3.4),
  },
  {
    by: 'Naomi',
    minutes: 26 * HOUR,
    art: 'french-bulldog',
    type: 'found',
    description: 'Gray French bulldog, orange collar, no tag. Safe with us.',
    lastSeenPoint: fromDowntown(5.3, 2.8),
  },
  {
    by: 'Tess',
    minutes: 40,
    art: 'dachshund',
    type: 'lost',
    description: 'Black and tan, green collar. Shy, please don’t chase.',
    lastSeenPoint: fromDowntown(1.1, -0.5),
    contactText: 'Call or text 512-555-0142',
  },
] as const;

export async function addReports(context: Context): Promise<void> {
  for (const { by, minutes, art, ...fields } of REPORTS) {
    const then = minutesAgo(context, minutes);
    const reporter = await actAs(context, by);
    const [ownDog] = (await listOwnDogs(context, reporter)).items;
    await postReport(then, reporter, {
      ...fields,
      photoKey: await uploadArt(context, reporter, art, true),
      dogId: fields.type === 'lost' ? ownDog?.id : null,
      lastSeenAt: then.clock.now().toISOString(),
    });
    await sendAlertsJob.run(then);
  }
}
