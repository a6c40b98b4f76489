import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { Links } from '../links';

export const links: Links = {
  onOpen(handler) {
    void Linking.getInitialURL().then((url) => url && handler(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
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
