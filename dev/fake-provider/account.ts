import { FakeComputer } from './fake-computer';
import type { ComputerDefinition } from './fleet';

export interface FakeAccount {
  computersById: Map<string, FakeComputer>;
  taskEndTimesMs: Map<string, number>;
  isDown: boolean;
}

export function createAccount(fleet: ComputerDefinition[], nowMs: number): FakeAccount {
  return {
    computersById: new Map(
      fleet.map(definition => [definition.name, new FakeComputer(definition, nowMs)]),
    ),
    taskEndTimesMs: new Map(),
    isDown: false,
  };
}
