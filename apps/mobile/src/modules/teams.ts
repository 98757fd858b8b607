import type { AppModule } from './app-module';

export const teamsModule: AppModule = { screens: {} };
