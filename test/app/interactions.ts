import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button is on screen and enabled. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Finds the tab by the start of its label, which a badge count may follow. */
export async function openTab(title) {
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${title}`) }));
}
