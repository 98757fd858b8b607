import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';

export function createDiscoveryModule(_context: ServerContext): DomainModule {
  return { routes: [] };
}
