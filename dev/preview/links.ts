import type { Links } from '@/services/links';
import { allowEverything } from './permissions';

async function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const links: Links = {
  // The preview's own path stands for the link that launched the app.
  onOpen(handler) {
    handler(`wagabout:/${window.location.pathname}`);
    window.history.replaceState(null, '', '/');
    return () => undefined;
  },
  openInBrowser: openInNewTab,
  openInOtherApp: openInNewTab,
  async openSettings() {
    if (window.confirm('Settings: allow everything that Wagabout asked for?')) allowEverything();
    // As a phone does when the owner comes back from Settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
