import type { AppModule } from './app-module';

export const discoveryModule: AppModule = { screens: {} };
