import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import type { AppModule } from './app-module';

export const attachmentsModule: AppModule = { screens: { MediaViewer: MediaViewerScreen } };
