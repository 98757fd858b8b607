import { getDefaultEndpoint } from '@wardroom/contracts/computers';
import { FIELD_LABELS, PROVIDER_LABELS } from '../../../dev/link-form-labels';
import { callControlApi } from './stack';

export function getField(phone, label) {
  return phone.app.getByLabel(label, { exact: true });
}

export async function openProviderAccounts(phone) {
  await phone.openTab('Computers');
  await phone.getButton('Provider accounts').click();
}

export function chooseProvider(phone, kind) {
  return phone.app.getByRole('button', { name: PROVIDER_LABELS[kind] }).last().click();
}

/** Fills the open form with the fake provider's endpoint and the credentials of `accountName`. */
export async function fillLinkForm(phone, kind, accountName) {
  const input = await callControlApi(`/provider/link-inputs/${kind}/${accountName}`);
  if (getDefaultEndpoint(kind)) await phone.getButton('Use another endpoint').click();
  for (const [field, label] of Object.entries(FIELD_LABELS)) {
    if (input[field]) await getField(phone, label).fill(input[field]);
  }
}

export async function submitAndTrust(phone, buttonLabel = 'Test and link') {
  await phone.getButton(buttonLabel).click();
  await phone.getButton('Trust certificate').click();
}
