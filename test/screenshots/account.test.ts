import { TEST_LOGINS } from '../../dev/test-logins';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('captures Settings', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Settings');
  await expect(phone.getText('maya@example.com')).toBeVisible();
  await captureScreen(phone, 'account-settings');
});
