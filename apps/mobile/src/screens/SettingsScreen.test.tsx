import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/app/render-app';

it('shows the signed-in e-mail address', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByText('maya@example.com')).toBeOnTheScreen();
});
