export const UPLOAD_URL = /\/attachments\/[\w-]+\/content\?/;

/** Presses the picker's `sourceLabel` item, and sets the file chooser's selection to `file`. */
export async function pickFile(phone, sourceLabel, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(sourceLabel).click();
  await (await fileChooser).setFiles(file);
}

export async function attachFile(phone, sourceLabel, file) {
  await phone.getButton('Attach').click();
  await pickFile(phone, sourceLabel, file);
}

export async function sendFile(phone, sourceLabel, file) {
  await attachFile(phone, sourceLabel, file);
  await phone.getButton('Remove attachment').first().waitFor();
  await phone.getButton('Send').click();
}

export function getSentStatuses(phone) {
  return phone.app.getByLabel(/^Sent at/);
}

/** Resolves to a function that removes the limit. */
export async function throttleUploads({ page }, bytesPerSecond) {
  const session = await page.context().newCDPSession(page);
  const setThroughput = uploadThroughput =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await session.send('Network.enable');
  await setThroughput(bytesPerSecond);
  return () => setThroughput(-1);
}

export function getViewerPhoto(phone) {
  return phone.app.getByLabel(/^Photo\. Pinch/);
}

/** Otherwise Chromium handles a pinch itself until it has painted the viewer's `touch-action`. */
export function disablePageZoom({ page }) {
  return page.addStyleTag({ content: '* { touch-action: none }' });
}

/** Moves two fingers from 80 to 320 points apart, around the centre of the screen. */
export async function performPinch({ page }) {
  // Playwright's clicks can scroll the page down to the preview's panel.
  await page.evaluate('scrollTo(0, 0)');
  const session = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize();
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: width / 2 + offset, y: height / 2 })),
    });
  await dispatchTouches('touchStart', [-40, 40]);
  for (let offset = 50; offset <= 160; offset += 10)
    await dispatchTouches('touchMove', [-offset, offset]);
  await dispatchTouches('touchEnd', []);
}

/** Drags from the right of the screen to its left. */
export async function swipeLeft({ page }) {
  await page.evaluate('scrollTo(0, 0)');
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 10 });
  await page.mouse.up();
}
