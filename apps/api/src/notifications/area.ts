import type { Area } from '../platform/area.ts';
import { notificationBroadcast } from './notify.ts';

export const notificationsArea: Area = {
  routes: [],
  broadcasts: [notificationBroadcast],
};
