import { ApiError } from '../api/api-error';
import type { Services } from '../services/services';
import type { AppModule } from './app-module';

/** The React tree may or may not be mounted: Android can start the process for this alone. */
async function runBackgroundFetch(services: Services, modules: AppModule[]): Promise<void> {
  const { session, socket, capabilities } = services;
  if (capabilities.isForeground.getValue()) return;
  // The socket would reconnect while timers run, and the server would take the app to be open.
  socket.stop();
  if (session.state.getValue().status === 'loading') await session.restoreSession();
  const state = session.state.getValue();
  if (state.status !== 'signedIn') return;

  const results = await Promise.allSettled(
    modules.flatMap(module => module.syncInBackground?.(services, state.account.id) ?? []),
  );
  for (const result of results) {
    if (result.status === 'rejected' && !(result.reason instanceof ApiError))
      capabilities.reportError(result.reason);
  }
}

export function startBackgroundFetch(services: Services, modules: AppModule[]): void {
  services.capabilities.registerBackgroundFetch(() => runBackgroundFetch(services, modules));
}
