import type { IconGlyph, IllustrationName, Tone } from '@wardroom/design';
import type { ComponentType, ReactNode } from 'react';
import type { ScreenProps, StackParams, TabParams } from '../screens/routes';
import type { Services } from '../services/services';

export type ScreenMap = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

export interface TabDefinition {
  name: keyof TabParams;
  icon: IconGlyph;
  component: ComponentType;
  /** The deep link pattern that selects the tab. */
  linkPath?: string;
  useBadgeCount?: () => number;
  badgeTone?: Tone;
}

/** Everything that one domain adds to the signed-in app. */
export interface AppModule {
  tab?: TabDefinition;
  screens: ScreenMap;
  /** For the empty and error states of the tab and the screens. */
  illustration?: IllustrationName;
  /** Deep link patterns, such as `computers/:computerId`. */
  linkPaths?: { [Name in keyof StackParams]?: string };
  /** Mounted around the navigator for as long as the user is signed in. */
  Provider?: ComponentType<{ children: ReactNode }>;
  /** Runs in a background fetch, without React or a socket: syncs, and notifies about what is new. */
  syncInBackground?: (services: Services, userId: string) => Promise<void>;
}
