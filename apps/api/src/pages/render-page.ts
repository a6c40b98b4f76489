import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pageEndpoints } from '@wagabout/contract';
import { Eta } from 'eta';
import type { FileReply } from '../platform/http/route.ts';
import type { Settings } from '../platform/settings.ts';

interface WebPage {
  /** A file in `templates/`, without its extension. There, `<%= %>` escapes what it prints. */
  template: string;
  title: string;
  /** A sentence for search results and link previews. */
  description: string;
  /** What else the template reads from `it`. */
  data?: object;
  /** Where the `open-in-app` template leads, such as `e/<id>`. */
  appPath?: string;
  /** The picture in a link preview, when it is not the app's icon. */
  imageUrl?: string;
  /** Search engines are asked to skip every page that does not set this. */
  indexable?: boolean;
  status?: number;
}

const APP_SCHEME = 'wagabout://';

const eta = new Eta({ views: path.join(import.meta.dirname, 'templates'), cache: true });
const styles = readFileSync(path.join(import.meta.dirname, 'page.css'), 'utf8');
const stylesHash = hash('sha256', styles, 'base64');

function contentSecurityPolicy(publicUrl: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${stylesHash}'`,
    `img-src ${new URL(publicUrl).origin}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function renderPage(
  settings: Settings,
  { template, data, appPath = '', status, ...page }: WebPage,
): FileReply {
  const values = {
    ...page,
    ...data,
    appUrl: APP_SCHEME + appPath,
    homeUrl: settings.PUBLIC_URL,
    iconUrl: settings.PUBLIC_URL + pageEndpoints.icon.path,
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
  };
  return {
    status,
    content: eta.render('layout', { ...values, styles, body: eta.render(template, values) }),
    headers: {
      'content-security-policy': contentSecurityPolicy(settings.PUBLIC_URL),
      // The address of an invite's page is a secret.
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-cache',
    },
  };
}

/** A page of one heading and one sentence, which leads on to the app. */
export function renderNotice(
  settings: Settings,
  notice: Pick<WebPage, 'title' | 'description' | 'appPath' | 'status'>,
): FileReply {
  return renderPage(settings, { ...notice, template: 'notice' });
}
