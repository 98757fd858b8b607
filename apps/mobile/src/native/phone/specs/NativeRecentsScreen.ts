import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen requires the name `Spec`. RecentsScreenModule.kt implements it.
export interface Spec extends TurboModule {
  setContentHidden(isHidden: boolean): void;
}

/** Null on iOS, where the app draws a cover before the system takes its snapshot. */
export const recentsScreen = TurboModuleRegistry.get<Spec>('RecentsScreen');
