import { useSyncExternalStore } from 'react';

import { parseSettings, serializeSettings, type PreviewSettings } from './previewSettings';

export const PHONE_FRAME_NAME = 'phone';

export const isInPhoneFrame = window.name === PHONE_FRAME_NAME;

/** The window whose URL holds the settings. The panel and the framed app share it. */
const pageWindow = isInPhoneFrame ? window.parent : window;

export function getSettings(): PreviewSettings {
  return parseSettings(pageWindow.location.search);
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  const url = new URL(pageWindow.location.href);
  url.search = serializeSettings({ ...getSettings(), ...changes });
  pageWindow.history.replaceState(null, '', url);
  pageWindow.dispatchEvent(new PopStateEvent('popstate'));
}

function subscribeToSettings(listener: () => void): () => void {
  pageWindow.addEventListener('popstate', listener);
  return () => pageWindow.removeEventListener('popstate', listener);
}

/** Calls `listener` each time the setting `name` takes another value. Returns the unsubscribe function. */
export function watchSetting(name: keyof PreviewSettings, listener: () => void): () => void {
  let lastValue = getSettings()[name];
  return subscribeToSettings(() => {
    const value = getSettings()[name];
    if (value === lastValue) return;
    lastValue = value;
    listener();
  });
}

export function useSetting<Name extends keyof PreviewSettings>(name: Name): PreviewSettings[Name] {
  return useSyncExternalStore(subscribeToSettings, () => getSettings()[name]);
}
