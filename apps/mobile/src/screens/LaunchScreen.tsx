import { createThemedStyles, Logo } from '@wardroom/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Continues the native launch screen. It also covers the app in the app switcher. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
