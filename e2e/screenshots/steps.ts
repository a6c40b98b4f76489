import path from 'node:path';

const PHOTO = path.join(import.meta.dirname, '../../apps/mobile/assets/portraits/corgi.png');

/** Starts the app again, on Nearby. */
export const home = ({ page }) => page.reload();

export const type = (label, text) => (phone) => phone.type(label, text);

export const shown = (words) => (phone) => phone.shown(words);

export const gone = (words) => (phone) => phone.gone(words);

export const offline = ({ page }) => page.context().setOffline(true);

export const online = ({ page }) => page.context().setOffline(false);

export const failing =
  (pattern) =>
  ({ page }) =>
    page.route(pattern, (route) => route.abort());

export async function addPhoto(phone) {
  await phone.tap('Add photo');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose from library'),
  ]);
  await Promise.all([
    phone.page.waitForResponse((reply) => reply.status() === 201),
    chooser.setFiles(PHOTO),
  ]);
}
