import { accountsArea } from './accounts/area.ts';
import { appLinksArea } from './app-links/area.ts';
import { chatArea } from './chat/area.ts';
import { dogsArea } from './dogs/area.ts';
import { eventsArea } from './events/area.ts';
import { geocodingArea } from './geocoding/area.ts';
import { healthArea } from './health/area.ts';
import { moderationArea } from './moderation/area.ts';
import { nearbyArea } from './nearby/area.ts';
import { newsArea } from './news/area.ts';
import { notificationsArea } from './notifications/area.ts';
import { offersArea } from './offers/area.ts';
import { pagesArea } from './pages/area.ts';
import { partnersArea } from './partners/area.ts';
import { photosArea } from './photos/area.ts';
import { placesArea } from './places/area.ts';
import type { Area } from './platform/area.ts';
import { reportsArea } from './reports/area.ts';
import { safetyArea } from './safety/area.ts';
import { supportArea } from './support/area.ts';
import { wagsArea } from './wags/area.ts';

export const areas: Area[] = [
  accountsArea,
  appLinksArea,
  chatArea,
  dogsArea,
  eventsArea,
  geocodingArea,
  healthArea,
  moderationArea,
  nearbyArea,
  newsArea,
  notificationsArea,
  offersArea,
  pagesArea,
  partnersArea,
  photosArea,
  placesArea,
  reportsArea,
  safetyArea,
  supportArea,
  wagsArea,
];
