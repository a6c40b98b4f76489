import type { Route } from './http/route.ts';
import type { Job } from './jobs/job.ts';
import type { Broadcast } from './sockets/broadcast.ts';
import type { SocketAction } from './sockets/socket-action.ts';

/** Everything that one part of the product adds to the server. */
export interface Area {
  routes: Route[];
  jobs?: Job[];
  broadcasts?: Broadcast<never>[];
  socketActions?: SocketAction[];
}
