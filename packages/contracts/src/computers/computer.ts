import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { computerActionSchema } from './activity';

const computerStateSchema = z.enum([
  'running',
  'stopped',
  'starting',
  'stopping',
  'restarting',
  'error',
]);
export type ComputerState = z.infer<typeof computerStateSchema>;

const computerErrorReasonSchema = z.enum([
  'start_timed_out',
  'stop_timed_out',
  'restart_timed_out',
  'paused',
  'unknown',
  'node_offline',
]);
export type ComputerErrorReason = z.infer<typeof computerErrorReasonSchema>;

const percentSchema = z.number().min(0).max(100);

export const computerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  /** `#<the provider's id>` when the provider reports no name. */
  name: z.string(),
  /** `starting`, `stopping` or `restarting` exactly while `lastAction.outcome` is `pending`. */
  state: computerStateSchema,
  /** Set exactly while `state` is `error`. */
  errorReason: computerErrorReasonSchema.nullable(),
  vcpus: z.number().nullable(),
  memoryGb: z.number().nullable(),
  /** Like `memPct` and `uptimeSeconds`, null unless the computer is running and reports it. */
  cpuPct: percentSchema.nullable(),
  memPct: percentSchema.nullable(),
  uptimeSeconds: z.number().nullable(),
  /** The action in progress, or else the most recent one. */
  lastAction: computerActionSchema.nullable(),
  /** Increases with every change. Of two copies of a computer, keep the one with the higher value. */
  revision: z.int(),
  updatedAt: timestampSchema,
});
export type Computer = z.infer<typeof computerSchema>;

/** `cpuPct` is the average over the minute that ends at `time`, or null for a gap. */
export const cpuSampleSchema = z.object({
  time: timestampSchema,
  cpuPct: percentSchema.nullable(),
});
export type CpuSample = z.infer<typeof cpuSampleSchema>;
