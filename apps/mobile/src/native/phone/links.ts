import { Linking } from 'react-native';
import type { Links } from '../capabilities';

export const links: Links = {
  subscribeToUrls(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then(url => {
      if (url && isSubscribed) listener(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
