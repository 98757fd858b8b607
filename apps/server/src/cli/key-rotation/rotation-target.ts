import type { ServerContext } from '../../domains/context';

export type RotationContext = Pick<ServerContext, 'database' | 'keyring' | 'fileStore' | 'logger'>;

/** A store of encrypted values. A value is stale when the active key did not encrypt it. */
export interface RotationTarget {
  name: string;
  /** Resolves to the number of values rewritten. It logs and skips one that cannot be decrypted. */
  reencryptStaleValues(): Promise<number>;
  countStaleValues(): Promise<number>;
}
