import { registerRootComponent } from 'expo';

import { DesktopPage } from './panel/DesktopPage';
import { PhoneScreen } from './phone/PhoneScreen';
import './preview.css';
import { isInPhoneFrame } from './settings/settingsStore';
import { createPreviewDependencies } from './standIns/createPreviewDependencies';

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
  const dependencies = await createPreviewDependencies();
  registerRootComponent(() => <PhoneScreen dependencies={dependencies} />);
}

void startPage();
