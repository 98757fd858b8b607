import { render, screen } from '@testing-library/react-native';
import { FontScaleLimit, Text } from './Text';

it('passes aria-live to the native text as accessibilityLiveRegion', () => {
  render(<Text aria-live="polite">Invalid code</Text>);

  expect(screen.getByText('Invalid code')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('limits the font scale to 1.4 below a FontScaleLimit', () => {
  render(<Text>Save</Text>, { wrapper: FontScaleLimit });

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
