import type { LocationPermission } from '../../src/domain/position';
import type { LocationProvider, PositionResult } from '../../src/platform/location';
import { showSystemDialog } from '../phone/systemDialog';
import { parsePosition, type PreviewSettings } from '../settings/previewSettings';
import { getSettings, updateSettings, watchSetting } from '../settings/settingsStore';
import { waitForSlowMode } from './waitForSlowMode';

const PRECISE_ACCURACY_M = 12;
const APPROXIMATE_ACCURACY_M = 3000;

const PERMISSION_CHOICES: Record<string, PreviewSettings['location']> = {
  Allow: 'granted',
  'Allow approximate': 'approximate',
  "Don't allow": 'denied',
};

/** Shows the permission choices and stores the answer in the `location` setting. */
export async function askForLocationAccess(title: string): Promise<void> {
  const choice = await showSystemDialog({
    title,
    message: 'Allow Pinyon to use your location?',
    choices: Object.keys(PERMISSION_CHOICES),
  });
  const answer = PERMISSION_CHOICES[choice];
  if (answer) updateSettings({ location: answer });
}

function readPermission(): LocationPermission {
  const { location } = getSettings();
  if (location === 'notAsked') return 'notRequested';
  return location === 'denied' ? 'denied' : 'granted';
}

async function getPosition(): Promise<PositionResult> {
  await waitForSlowMode('location');
  if (readPermission() !== 'granted') return { status: 'denied' };
  const { location, position } = getSettings();
  const coordinate = parsePosition(position);
  if (location === 'noFix' || !coordinate) return { status: 'unavailable' };
  const accuracyM = location === 'approximate' ? APPROXIMATE_ACCURACY_M : PRECISE_ACCURACY_M;
  return { status: 'fixed', position: { ...coordinate, accuracyM } };
}

export const locationProvider: LocationProvider = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'notRequested') await askForLocationAccess('Location permission');
    return readPermission();
  },
  getPosition,
  watchPosition(listener) {
    let isWatching = true;
    async function reportPosition() {
      const result = await getPosition();
      if (isWatching) listener(result);
    }
    const subscriptions = [
      watchSetting('location', reportPosition),
      watchSetting('position', reportPosition),
    ];
    void reportPosition();
    return () => {
      isWatching = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  },
};
