import type { AppModule } from './app-module';

export const attachmentsModule: AppModule = { screens: {} };
