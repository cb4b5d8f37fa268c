import { Linking } from 'react-native';

import type { Links } from '../sharing';

export const phoneLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
