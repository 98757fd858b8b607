import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '@wardroom/design';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { ScreenMap } from '../modules/app-module';
import { provideIllustration } from './provide-illustration';

interface StackNavigatorProps {
  /** The first entry is the initial screen. */
  screens: ScreenMap;
  /** Rendered beside the screens, inside their sheet host. */
  children?: ReactNode;
}

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with charts and photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function StackNavigator({ screens, children }: StackNavigatorProps): ReactElement {
  return (
    <SheetHost>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={provideIllustration}>
        {Object.entries(screens).map(([name, component]) => (
          // ScreenMap has already matched each component's props to its route.
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </SheetHost>
  );
}
