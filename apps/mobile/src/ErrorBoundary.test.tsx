import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ErrorBoundary } from './ErrorBoundary';
import './i18n/i18n';

const RENDER_ERROR = new Error('render failed');

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

function renderFailingContent() {
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );
  return { onError, Content };
}

it('reports a render error', () => {
  const { onError } = renderFailingContent();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('mounts the content again on Restart', () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Wardroom' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
