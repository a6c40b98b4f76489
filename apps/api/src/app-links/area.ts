import { appLinkEndpoints } from '@wagabout/contract';
import identity from '@wagabout/contract/app-identity.json' with { type: 'json' };
import type { Area } from '../platform/area.ts';
import { route, type FileReply } from '../platform/http/route.ts';
import type { Settings } from '../platform/settings.ts';

function appleAssociation({ APPLE_TEAM_ID: teamId }: Settings): FileReply {
  const components = identity.linkPaths.map((path) => ({ '/': `${path}*` }));
  // A shared page's own files, such as its calendar entry, belong in the browser.
  const pageFiles = { '/': '/*.*', exclude: true };
  const app = { appIDs: [`${teamId}.${identity.appId}`], components: [pageFiles, ...components] };
  return { content: JSON.stringify({ applinks: { details: teamId ? [app] : [] } }) };
}

function androidAssetLinks({ ANDROID_CERT_FINGERPRINTS: fingerprints }: Settings): FileReply {
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: identity.appId,
      sha256_cert_fingerprints: fingerprints,
    },
  };
  return { content: JSON.stringify(fingerprints ? [statement] : []) };
}

export const appLinksArea: Area = {
  routes: [
    route(appLinkEndpoints.ios, ({ context }) => appleAssociation(context.settings)),
    route(appLinkEndpoints.android, ({ context }) => androidAssetLinks(context.settings)),
  ],
};
