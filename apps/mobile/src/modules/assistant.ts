import type { AppModule } from './app-module';

export const assistantModule: AppModule = { screens: {} };
