import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DoubleTapGuard, SheetHost } from '@wardroom/design';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { ScreenMap } from '../modules/app-module';
import { ignoreClosedScreens } from './stack-router';

interface StackNavigatorProps {
  /** The first entry is the initial screen. */
  screens: ScreenMap;
  /** Rendered beside the screens, inside their sheet host. */
  children?: ReactNode;
}

const Stack = createNativeStackNavigator();

export function StackNavigator({ screens, children }: StackNavigatorProps): ReactElement {
  return (
    <SheetHost>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_router={ignoreClosedScreens}
        layout={({ state, children: stack }) => (
          <>
            {stack}
            <DoubleTapGuard key={state.routes[state.index]?.key} />
          </>
        )}
      >
        {Object.entries(screens).map(([name, component]) => (
          // ScreenMap has already matched each component's props to its route.
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </SheetHost>
  );
}
