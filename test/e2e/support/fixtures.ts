import { test as baseTest, expect } from '@playwright/test';
import { getStackUrls } from './stack';

export { expect };

/** Playwright scrolls the page when it retries a click, which would fail `toBeInViewport`. */
const RESTORE_PAGE_SCROLL_SCRIPT =
  "addEventListener('click', ({ target }) => target.closest('main') && scrollTo(0, 0), true)";

function createPhone(page) {
  const app = page.getByRole('main');
  const panel = page.getByRole('complementary');
  return {
    page,
    app,
    panel,
    sheet: app.getByRole('dialog'),
    getButton: name => app.getByRole('button', { name, exact: true }),
    /** Ignores the screens that the current one covers. */
    getText: text =>
      app
        .getByText(text, { exact: true })
        .and(app.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true }),
    /** Presses a button of the sheet whose title is a question, not of the menu that opened it. */
    confirmAction: name =>
      app.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name }).click(),
    openTab: name => app.getByRole('tab', { name }).click(),
    async setAirplaneMode(isOn) {
      await panel.getByLabel('Airplane mode').setChecked(isOn);
      await app.scrollIntoViewIfNeeded();
    },
  };
}

export const test = baseTest.extend({
  /**
   * `openPhone(user?, { link? })` opens the app in a browser context of its own, signed in when
   * `user` is given. An uncaught or reported error in any phone fails the test.
   */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (user, { link, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      await page.addInitScript(RESTORE_PAGE_SCROLL_SCRIPT);
      const query = new URLSearchParams({
        ...(user && { login: user.email }),
        ...(link && { link }),
      });
      await page.goto(`${getStackUrls().previewUrl}?${query}`);
      await page.getByRole('main').waitFor();
      return createPhone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
