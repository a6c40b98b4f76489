import { reportEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { sendAlertsJob, withdrawExpiredAlertsJob } from './alerts.ts';
import { postReport, renewReport, resolveReport } from './own-reports.ts';
import { getReport, listNearbyReports, listOwnReports } from './report-view.ts';

export const reportsArea: Area = {
  routes: [
    route(reportEndpoints.nearby, ({ context, viewer, query }) =>
      listNearbyReports(context, viewer, query),
    ),
    route(reportEndpoints.mine, ({ context, viewer }) => listOwnReports(context, viewer)),
    route(reportEndpoints.create, ({ context, viewer, body }) => postReport(context, viewer, body)),
    route(reportEndpoints.get, ({ context, viewer, params }) =>
      getReport(context, viewer, params.id),
    ),
    route(reportEndpoints.resolve, ({ context, viewer, params }) =>
      resolveReport(context, viewer, params.id),
    ),
    route(reportEndpoints.renew, ({ context, viewer, params }) =>
      renewReport(context, viewer, params.id),
    ),
  ],
  jobs: [sendAlertsJob, withdrawExpiredAlertsJob],
};
