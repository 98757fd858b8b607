import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import { StopButton } from './StopButton';

jest.useFakeTimers();

it.each([
  { delayMs: 499, expectedCallCount: 0 },
  { delayMs: 500, expectedCallCount: 1 },
])(
  'calls onPress $expectedCallCount times for a press after $delayMs ms',
  ({ delayMs, expectedCallCount }) => {
    const onPress = jest.fn();
    render(
      <I18nextProvider i18n={i18n}>
        <StopButton onPress={onPress} />
      </I18nextProvider>,
    );
    act(() => jest.advanceTimersByTime(delayMs));

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
