import type { AppModule } from './app-module';

export const receiptsModule: AppModule = { screens: {} };
