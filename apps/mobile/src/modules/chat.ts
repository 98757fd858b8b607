import type { AppModule } from './app-module';

export const chatModule: AppModule = { screens: {} };
