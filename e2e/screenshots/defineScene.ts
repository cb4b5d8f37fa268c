import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import type { Preview, Settings } from '../support/Preview';

type ColorScheme = 'light' | 'dark';
type SceneSteps = (fixtures: { page: Page; preview: Preview }) => Promise<unknown>;

const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];
const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 430: 932 };
const DEFAULT_HEIGHT = 844;

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const height = Number(process.env.SCREENSHOT_HEIGHT ?? HEIGHTS_BY_WIDTH[width] ?? DEFAULT_HEIGHT);
const textSize = process.env.SCREENSHOT_TEXT_SIZE === '200' ? '200' : '100';

/** Resolves once the DOM has stopped changing, or after a timeout when an animation loops. */
function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        let idleTimer: number;
        const restartIdleTimer = () => {
          clearTimeout(idleTimer);
          idleTimer = window.setTimeout(() => requestAnimationFrame(finishWait), idleMs);
        };
        const observer = new MutationObserver(restartIdleTimer);
        const finishWait = () => {
          observer.disconnect();
          resolve();
        };
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        restartIdleTimer();
        setTimeout(finishWait, timeoutMs);
      }),
    { idleMs: 400, timeoutMs: 2000 },
  );
}

function createSceneTest(name: string, settings: Settings, schemes: ColorScheme[], runSteps?: SceneSteps) {
  return async ({ page, preview }: Parameters<SceneSteps>[0]) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: schemes[0] });
    await preview.open({ systemBars: 'always', textSize, ...settings });
    await runSteps?.({ page, preview });
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      const fileName = `${name}.${width}${textSize === '200' ? '-large-text' : ''}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
  };
}

/** Launches the app with `settings`, runs the steps once, and captures the result in both themes. */
export function defineScene(name: string, settings: Settings = {}, runSteps?: SceneSteps): void {
  test(name, createSceneTest(name, settings, COLOR_SCHEMES, runSteps));
}

/** Runs the steps once for each theme, for a state that lasts only seconds, such as a snackbar. */
export function defineTransientScene(name: string, settings: Settings, runSteps?: SceneSteps): void {
  for (const scheme of COLOR_SCHEMES)
    test(`${name} ${scheme}`, createSceneTest(name, settings, [scheme], runSteps));
}
