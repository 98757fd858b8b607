import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { createUser } from './stack';

/** The start and the end of the dev stand-in's reply. */
export const REPLY_START = 'stand-in';
export const REPLY_END = /on this computer with OCR\.$/;

export async function createConsentingUser() {
  const user = await createUser();
  await user.request(updateAccountEndpoint, { body: { hasAiConsent: true } });
  return user;
}

export function openAssistant(phone) {
  return phone.getButton(/^Assistant/).click();
}
