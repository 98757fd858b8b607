import { crc32 } from 'node:zlib';
import type { ProviderKind, ProviderLinkInput } from '@wardroom/contracts/computers';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import { FakeComputer } from './fake-computer';
import type { ComputerDefinition } from './fleet';

export const FAKE_SECRET_ACCESS_KEY = 'dev-secret-access-key';
export const FAKE_REGION = 'eu-west-1';

export interface FakeTask {
  id: number;
  computer: FakeComputer;
  action: ProviderAction;
  startMs: number;
  endMs: number;
}

export class FakeAccount {
  /** The key is the computer's name. */
  readonly computersById: Map<string, FakeComputer>;
  readonly tasks: FakeTask[] = [];
  readonly isViewOnly: boolean;
  isDown = false;

  constructor(
    readonly name: string,
    fleet: ComputerDefinition[],
    nowMs: number,
    private readonly getTransitionMs: () => number,
  ) {
    const firstId = crc32(name);
    this.isViewOnly = name.endsWith('-view-only');
    this.computersById = new Map(
      fleet.map((definition, index) => [
        definition.name,
        new FakeComputer(firstId + index, definition, nowMs),
      ]),
    );
  }

  get computers(): FakeComputer[] {
    return [...this.computersById.values()];
  }

  findComputer(numericId: number): FakeComputer | undefined {
    return this.computers.find(computer => computer.numericId === numericId);
  }

  findTask(taskId: string): FakeTask | undefined {
    return this.tasks[Number(taskId) - 1];
  }

  beginTask(computer: FakeComputer, action: ProviderAction, nowMs: number): FakeTask {
    const durationMs = this.getTransitionMs();
    computer.beginAction(action, nowMs, durationMs);
    const task = {
      id: this.tasks.length + 1,
      computer,
      action,
      startMs: nowMs,
      endMs: nowMs + durationMs,
    };
    this.tasks.push(task);
    return task;
  }
}

/** The request body that links the account `accountName` through the API of `kind`. */
export function createLinkInput(
  server: { endpoint: string; fingerprint: string },
  kind: ProviderKind,
  accountName: string,
): ProviderLinkInput {
  const fields = { ...server, name: 'Studio' };
  if (kind === 'ec2')
    return {
      ...fields,
      kind,
      region: FAKE_REGION,
      accessKeyId: accountName,
      secretAccessKey: FAKE_SECRET_ACCESS_KEY,
    };
  return {
    ...fields,
    kind,
    token: kind === 'proxmox' ? `wardroom@pve!app=${accountName}` : accountName,
  };
}
