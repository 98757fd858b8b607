import { createThemedStyles, Icon, radius } from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SelectionIndicatorProps {
  isSelected: boolean;
}

export function SelectionIndicator({ isSelected }: SelectionIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      {isSelected && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
