import { SECOND_MS } from '@wardroom/contracts/common';
import {
  ACTION_TIMEOUT_MS,
  ACTION_TRANSITIONS,
  type ActionKind,
  type ActionOutcome,
} from '@wardroom/contracts/computers';
import type { ComputerStatus, TaskStatus } from '../providers/provider';

interface ActionObservation {
  kind: ActionKind;
  elapsedMs: number;
  /** Null when the task's id was lost or its status could not be read. */
  task: TaskStatus | null;
  /** Null when it could not be read. */
  liveStatus: ComputerStatus | null;
}

function hasReachedFinalState({ kind, elapsedMs, task, liveStatus }: ActionObservation): boolean {
  if (liveStatus?.reportedState !== ACTION_TRANSITIONS[kind].to) return false;
  if (kind !== 'restart') return true;
  // A computer reads `running` before a restart too, so only its uptime or the task can prove one.
  if (liveStatus.uptimeSeconds === null) return task?.status === 'succeeded';
  return liveStatus.uptimeSeconds * SECOND_MS <= elapsedMs;
}

export function getActionOutcome(observation: ActionObservation): ActionOutcome {
  const { task, elapsedMs } = observation;
  if (task?.status === 'failed') return 'failed';
  const isFinalState = hasReachedFinalState(observation);
  if (elapsedMs >= ACTION_TIMEOUT_MS) return isFinalState ? 'succeeded' : 'timed_out';
  // A running task can still fail, and it holds the provider's lock on the computer.
  return isFinalState && task?.status !== 'running' ? 'succeeded' : 'pending';
}
