import type { Connectivity } from '../../src/platform/connectivity';
import { getSettings, watchSetting } from '../settings/settingsStore';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(getSettings().connectivity === 'online');
    reportState();
    return watchSetting('connectivity', reportState);
  },
};
