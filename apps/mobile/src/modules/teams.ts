import { TeamsProvider } from '../teams/TeamsProvider';
import type { AppModule } from './app-module';

export const teamsModule: AppModule = { screens: {}, Provider: TeamsProvider };
