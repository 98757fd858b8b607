import { getStackUrls } from '../e2e/support/stack';
import { captureScreen } from './capture';

/**
 * Captures the open screen as `<name>-offline`, `-loading` and `-error` by intercepting requests to
 * `path`. After each restart of the app, `link` or `openScreen` returns to the screen.
 */
export async function captureQueryStates(phone, name, { path, link, openScreen }) {
  async function restartApp(handleRoute) {
    await phone.page.route(url => url.pathname.endsWith(path), handleRoute);
    await phone.page.goto(`${getStackUrls().previewUrl}?${new URLSearchParams(link && { link })}`);
    await openScreen?.();
  }

  await phone.setAirplaneMode(true);
  await captureScreen(phone, `${name}-offline`);
  await phone.setAirplaneMode(false);

  await restartApp(() => {});
  await phone.app.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(phone, `${name}-loading`);

  await restartApp(route => route.abort());
  await phone.getText('That didn’t load').waitFor();
  await captureScreen(phone, `${name}-error`);
}
