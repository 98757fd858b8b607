import { use, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/theme';
import { fontFamilies, MAX_FONT_SCALE, typography } from '../theme/tokens';
import { ControlsLockContext } from './Touchable';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` in the theme's font and colours, without a border. */
export function Input({ style, editable = true, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  const isLocked = use(ControlsLockContext);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...inputProps}
      editable={editable && !isLocked}
      style={[styles.input, { color: isLocked ? colors.muted : colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves single-line text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.message.fontSize,
  },
});
