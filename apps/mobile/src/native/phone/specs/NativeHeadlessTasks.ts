import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen requires the name `Spec`. HeadlessTasksModule.kt implements it.
export interface Spec extends TurboModule {
  /** Runs the registered headless task `taskName` with `{ taskId }`. */
  startTask(taskName: string, taskId: string): void;
}

/** Null on iOS, whose timers run during a background fetch. */
export const headlessTasks = TurboModuleRegistry.get<Spec>('HeadlessTasks');
