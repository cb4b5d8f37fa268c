import { getSettings, watchSetting } from '../settings/settingsStore';

const SLOW_DELAY_MS = 15_000;

/** While the setting `name` is "slow", waits until it changes or `SLOW_DELAY_MS` has passed. */
export async function waitForSlowMode(name: 'launch' | 'location' | 'siteImport'): Promise<void> {
  if (getSettings()[name] !== 'slow') return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finishWait, SLOW_DELAY_MS);
    const stopWatching = watchSetting(name, finishWait);
    function finishWait() {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
  });
}
