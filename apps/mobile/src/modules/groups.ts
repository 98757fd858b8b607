import type { AppModule } from './app-module';

export const groupsModule: AppModule = { screens: {} };
