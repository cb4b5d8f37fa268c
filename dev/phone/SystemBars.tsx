import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';

import { useSetting } from '../settings/settingsStore';

export const SYSTEM_BAR_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function SystemBars() {
  const NetworkIcon = useSetting('connectivity') === 'online' ? Signal : Plane;
  return (
    <div className="system-bars" data-testid="system-bars" aria-hidden>
      <div className="status-bar" style={{ height: SYSTEM_BAR_INSETS.top }}>
        <time>9:41</time>
        <NetworkIcon size={16} strokeWidth={2.5} color="currentColor" />
        <BatteryFull size={24} color="currentColor" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
