import type { AppModule } from './app-module';

export const computersModule: AppModule = { screens: {} };
