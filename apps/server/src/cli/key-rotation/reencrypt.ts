import type { DomainModule } from '../../domains/domain-module';
import { createColumnTarget } from './column-target';
import { createFileTarget } from './file-target';
import type { RotationContext } from './rotation-target';

interface RotationResult {
  name: string;
  reencryptedCount: number;
  /** Values that still need an old key: they were locked, unreadable or written during the run. */
  staleCount: number;
}

/**
 * Re-encrypts every stored value under the active key, and yields a result for each column and for
 * the files. Each value records its key id, so an interrupted run resumes by starting again.
 */
export async function* reencryptAllData(
  context: RotationContext,
  modules: DomainModule[],
): AsyncGenerator<RotationResult> {
  const columns = modules.flatMap(module => module.encryptedColumns ?? []);
  const targets = [
    ...columns.map(column => createColumnTarget(context, column)),
    createFileTarget(context),
  ];
  for (const target of targets) {
    const reencryptedCount = await target.reencryptStaleValues();
    yield { name: target.name, reencryptedCount, staleCount: await target.countStaleValues() };
  }
}
