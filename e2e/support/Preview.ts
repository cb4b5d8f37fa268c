import { expect, type Locator, type Page } from '@playwright/test';

import { parseSettings, serializeSettings, type PreviewSettings } from '../../dev/settings/previewSettings';

export type Settings = Partial<PreviewSettings>;

type SystemDialogTitle = 'Location permission' | 'Open link' | 'Share sheet' | 'System settings';

export const LAUNCH_TIMEOUT_MS = 90_000;

/** Drives the preview in a narrow window, where the app fills `page`. */
export class Preview {
  constructor(readonly page: Page) {}

  /** Waits for the tab bar, unless `settings.launch` or `settings.siteImport` delays or fails the launch. */
  async open(settings: Settings = {}): Promise<void> {
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse(/\.bundle\?/, { timeout: LAUNCH_TIMEOUT_MS }),
      this.page.goto(`/?${serializeSettings({ ...parseSettings(''), ...settings })}`),
    ]);
    if (!bundleResponse.ok()) {
      const errorResponse = await this.page.request.get(bundleResponse.url());
      throw new Error(`The preview does not build: ${(await errorResponse.json()).message}`);
    }
    await this.waitForLaunch();
  }

  /** Applies `changes` without a reload, as the control panel does. */
  async update(changes: Settings): Promise<void> {
    const search = serializeSettings({ ...(await this.getSettings()), ...changes });
    await this.page.evaluate((url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/?${search}`);
  }

  /** Relaunches with the same settings and storage. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Leaves the app and empties its storage. */
  async clearStorage(): Promise<void> {
    const url = this.page.url();
    // Leaving the app first ensures that it writes nothing after the reset.
    await this.page.goto('about:blank');
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Storage.clearDataForOrigin', { origin: new URL(url).origin, storageTypes: 'all' });
  }

  /** Relaunches with the same settings and empty storage. */
  async resetStorage(): Promise<void> {
    const url = this.page.url();
    await this.clearStorage();
    await this.page.goto(url);
    await this.waitForLaunch();
  }

  async openTab(name: 'Map' | 'List' | 'Favorites' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Searches the List tab for `name` and opens the first row that contains it. The search stays applied. */
  async openSite(name: string): Promise<void> {
    await this.openTab('List');
    await this.page.getByRole('searchbox').or(this.page.getByRole('textbox')).fill(name);
    await this.page.getByTestId('site-row').filter({ hasText: name }).first().click();
    await expect(this.page.getByRole('button', { name: 'Directions' })).toBeVisible();
  }

  getSystemDialog(title: SystemDialogTitle): Locator {
    return this.page.getByRole('dialog', { name: title });
  }

  /** Returns the text or URL that the app handed to the system, and closes the dialog. */
  async readHandOff(title: 'Open link' | 'Share sheet'): Promise<string> {
    const dialog = this.getSystemDialog(title);
    const payload = await dialog.getByTestId('system-payload').innerText();
    await dialog.getByRole('button', { name: 'Done' }).click();
    return payload;
  }

  private async getSettings(): Promise<PreviewSettings> {
    return parseSettings(await this.page.evaluate(() => location.search));
  }

  private async waitForLaunch(): Promise<void> {
    const { launch, siteImport } = await this.getSettings();
    const launchedElement =
      launch === 'normal' && siteImport === 'normal'
        ? this.page.getByRole('tab')
        : this.page.locator('#root :is([dir=auto], [role=progressbar])');
    await launchedElement.first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
