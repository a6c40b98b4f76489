import './push-banner.css';
import type { Push } from '@/services/push';
import { createFakePush } from '../stand-ins/push';
import { askFor, permissionFor } from './permissions';

const SHOWN_FOR_MS = 4000;

/** Drops in at the top of the page, as a phone's banner does. */
function drawBanner(shown: Push): void {
  const banner = Object.assign(document.createElement('aside'), { className: 'push-banner' });
  Object.assign(banner.dataset, { title: shown.title, body: shown.body });
  banner.onclick = () => {
    banner.remove();
    push.tap(shown);
  };
  document.querySelector('.push-banner')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}

export const push = createFakePush({
  getPermission: () => permissionFor('notifications'),
  askPermission: () => askFor('notifications'),
  drawBanner,
});
