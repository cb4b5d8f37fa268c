import type { Page } from '@playwright/test';

import { sizes } from '../../src/styles/metrics';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** Matches whatever takes focus or has the role of a control. react-native-web gives each `Pressable` a tabindex. */
const CONTROL_SELECTOR = [
  '[tabindex="0"]:not(.leaflet-container)',
  'button',
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** Describes each control that lacks a control's role, an accessible name or a full-size touch target. */
export async function findControlViolations(page: Page): Promise<string[]> {
  const controls = page
    .locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden=true], [aria-hidden=true] *)`)
    .filter({ visible: true });
  const namedControls = await CONTROL_ROLES.map((role) => page.getByRole(role, { name: /\S/ }))
    .reduce((union, locator) => union.or(locator))
    .elementHandles();
  if (namedControls.length === 0) throw new Error('The page has no named control.');

  return controls.evaluateAll(
    (elements, { namedElements, minSize }) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        const markup = element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return [
          ...(namedElements.includes(element) ? [] : [`No role or no name: ${markup}`]),
          ...(Math.round(Math.min(width, height)) < minSize
            ? [`Target is ${width} x ${height}: ${markup}`]
            : []),
        ];
      }),
    { namedElements: namedControls, minSize: sizes.touchTarget },
  );
}
