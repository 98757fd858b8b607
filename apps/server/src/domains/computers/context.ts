import type { ServerContext } from '../context';
import type { ProviderCache } from './links/provider-cache';

/** The first parameter of the service functions that call a provider. */
export interface ComputersContext extends ServerContext {
  providers: ProviderCache;
}
