import { expect } from '@playwright/test';

import { abortRequest, failRequest, stallRequest } from './Phone';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}/;
const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|radio|searchbox|slider|switch|tab|textbox)( \[|:|$)/m;
const HIDE_DEV_CONTROLS_STYLE = '[data-testid="dev-controls"] { display: none !important; }';

export const LONG_NAME = 'Olúwadámilọ́lá Adéṣínà-Ọ̀kẹ́';

/**
 * Saves `artifacts/screenshots/<width>x<height>/<name>.png` once the screen has stopped changing.
 * It fails when a control has no accessible name or the screen shows an id.
 */
export async function captureScreen({ page }, name) {
  const { width, height } = page.viewportSize();
  const path = `artifacts/screenshots/${width}x${height}/${name}.png`;
  let previousImage = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({
      path,
      animations: 'disabled',
      style: HIDE_DEV_CONTROLS_STYLE,
    });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [250], timeout: 15_000 });

  const accessibilityTree = await page.locator('body').ariaSnapshot();
  expect(accessibilityTree).not.toMatch(UNNAMED_CONTROL_PATTERN);
  expect(accessibilityTree).not.toMatch(UUID_PATTERN);
}

/** Captures `<name>-loading`, `-error` and `-unreachable` for the screen at `href`. */
export async function captureRequestStates(phone, name, href, pathPattern) {
  const states = [
    ['loading', stallRequest, phone.page.getByRole('progressbar')],
    ['error', failRequest, phone.getControl('Try again')],
    ['unreachable', abortRequest, phone.getControl('Try again')],
  ];
  for (const [state, handleRoute, expectedElement] of states) {
    await phone.interceptRequests(pathPattern, handleRoute);
    await phone.page.goto(href);
    await expect(expectedElement.first()).toBeVisible();
    await captureScreen(phone, `${name}-${state}`);
    await phone.restoreRequests();
  }
}
