import { TEST_LOGINS } from '../../dev/test-logins';
import { expect } from '../e2e/support/fixtures';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const ANIMATION_DURATION_MS = 350;

const VARIANTS = [
  { directory: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { directory: 'dark', colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { directory: 'light', colorScheme: 'light', viewport: REGULAR_VIEWPORT },
];

/**
 * Saves the phone's current screen as `screenshots/{small,dark,light}/<name>.png`. The optional
 * locator `scrollTarget` is scrolled back into view after each resize.
 */
export async function captureScreen({ page }, name, { scrollTarget } = {}) {
  for (const { directory, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate('scrollTo(0, 0)');
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await scrollTarget?.evaluate(element => element.scrollIntoView({ container: 'nearest' }));
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
}

/** Captures the screen once `text` is visible. */
export async function captureWithText(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}

/** Maya's phone. It drops read markers, so that the seed stays unread for other captures. */
export async function openSeededPhone(openPhone) {
  const phone = await openPhone();
  await phone.page.routeWebSocket(/server/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame => JSON.parse(frame).type !== 'read' && server.send(frame));
  });
  await phone.page.goto(`${phone.page.url()}?login=${TEST_LOGINS.maya.email}`);
  return phone;
}
