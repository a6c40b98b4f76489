import { accountEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { deleteOldReceiptsJob } from '../platform/idempotency/answer-once.ts';
import { getAccount, setLastPoint, updateAccount } from './accounts.ts';
import { deleteAccount } from './deletion.ts';
import { lapseLastPointsJob } from './origin.ts';
import { endIdleSessionsJob, signIn, signOut } from './sessions.ts';

export const accountsArea: Area = {
  routes: [
    route(accountEndpoints.signIn, ({ context, body }) => signIn(context, body.idToken)),
    route(accountEndpoints.signOut, ({ context, viewer }) => signOut(context, viewer)),
    route(accountEndpoints.get, ({ context, viewer }) => getAccount(context, viewer.id)),
    route(accountEndpoints.update, ({ context, viewer, body }) =>
      updateAccount(context, viewer, body),
    ),
    route(accountEndpoints.remove, ({ context, viewer }) => deleteAccount(context, viewer)),
    route(accountEndpoints.setLocation, ({ context, viewer, body }) =>
      setLastPoint(context, viewer, body),
    ),
    route(accountEndpoints.clearLocation, ({ context, viewer }) =>
      setLastPoint(context, viewer, null),
    ),
  ],
  jobs: [lapseLastPointsJob, endIdleSessionsJob, deleteOldReceiptsJob],
};
