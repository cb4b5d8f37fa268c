import { PHONE_FRAME_NAME } from '../settings/settingsStore';
import { ControlPanel } from './ControlPanel';
import './desktopPage.css';

export function DesktopPage() {
  return (
    <main className="desktop-page">
      <iframe className="phone-frame" name={PHONE_FRAME_NAME} title="Pinyon" src="/" />
      <ControlPanel />
    </main>
  );
}
