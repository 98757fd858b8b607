import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { createThemedStyles } from '../theme/theme';
import { controlSize, MAX_COMPACT_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  clearLabel: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  clearLabel,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon glyph={Search} size={18} color="muted" />
      <Input
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} color="muted" label={clearLabel} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { minHeight: controlSize.touchTarget, paddingVertical: spacing.sm },
}));
