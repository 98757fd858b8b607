import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

it('passes aria-live to the native text as accessibilityLiveRegion', () => {
  render(<Text aria-live="polite">Invalid code</Text>);

  expect(screen.getByText('Invalid code')).toHaveProp('accessibilityLiveRegion', 'polite');
});
