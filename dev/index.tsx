import { registerRootComponent } from 'expo';

import { DesktopPage } from './panel/DesktopPage';
import { PhoneScreen } from './phone/PhoneScreen';
import './preview.css';
import { isInPhoneFrame } from './settings/settingsStore';
import { createPreviewDependencies } from './standIns/createPreviewDependencies';

/** react-native-web ignores the press of a secondary or modified click, then warns about its release. */
function discardSecondaryRelease(event: MouseEvent): void {
  if (event.button !== 0 || event.altKey || event.ctrlKey) event.stopPropagation();
}

async function startPage(): Promise<void> {
  const wideWindowQuery = window.matchMedia('(min-width: 800px) and (min-height: 500px)');
  wideWindowQuery.addEventListener('change', () => window.location.reload());

  const headingFont = new FontFace('Comfortaa-Bold', 'url(/bundled/Comfortaa-Bold.ttf)');
  document.fonts.add(await headingFont.load());

  if (wideWindowQuery.matches && !isInPhoneFrame) {
    registerRootComponent(DesktopPage);
    return;
  }
  document.body.className = 'phone-screen';
  window.addEventListener('mouseup', discardSecondaryRelease, true);
  const dependencies = await createPreviewDependencies();
  registerRootComponent(() => <PhoneScreen dependencies={dependencies} />);
}

void startPage();
