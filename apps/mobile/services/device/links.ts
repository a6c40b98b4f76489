import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { Links } from '../links';

export const links: Links = {
  onOpen(handler) {
    function follow(url: string | null): void {
      if (!url) return;
      // Or the next listener, as after a crash, would be told of the same link.
      Linking.clearInitialURL();
      handler(url);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    follow(Linking.getLinkingURL());
    return () => subscription.remove();
  },
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
  async openInOtherApp(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
