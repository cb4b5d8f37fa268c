import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { AppDependencies } from '../../src/store/dependencies';
import { isInPhoneFrame, useSetting, watchSetting } from '../settings/settingsStore';
import { enableDragScrolling } from './dragScrolling';
import './phoneScreen.css';
import { SYSTEM_BAR_INSETS, SystemBars } from './SystemBars';
import { setTextScale } from './textScaling';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** `AppState` reports "active" on this event, as it does on a phone after a visit to the system settings. */
function dispatchForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function PhoneScreen({ dependencies }: { dependencies: AppDependencies }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const hasSystemBars = useSetting('systemBars') === 'always' || isInPhoneFrame;
  const textSize = useSetting('textSize');

  useLayoutEffect(() => setTextScale(Number(textSize) / 100), [textSize]);
  useEffect(() => watchSetting('location', dispatchForegroundEvent), []);
  useEffect(() => enableDragScrolling(), []);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={hasSystemBars ? SYSTEM_BAR_INSETS : NO_INSETS}>
        <App dependencies={dependencies} />
        {hasSystemBars && <SystemBars />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
