import { z } from 'zod';
import {
  createTolerantEnumSchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  publicProfileSchema,
  timestampSchema,
} from '../common';
import { computerSchema } from './computer';

const alertKindSchema = createTolerantEnumSchema(
  [
    'stopped',
    'error',
    'node_offline',
    'disappeared',
    'scheduled_start_failed',
    'scheduled_stop_failed',
    'link_failing',
  ],
  'error',
);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** Computers that fail in the same way in one listing share an alert. */
const alertSchema = z.object({
  id: idSchema,
  kind: alertKindSchema,
  teamId: idSchema,
  teamName: z.string(),
  linkId: idSchema,
  linkName: z.string(),
  /** Set for `node_offline`. */
  node: z.string().nullable(),
  /** In natural order. Empty for `link_failing`. */
  computers: z.array(z.object({ id: idSchema, name: z.string(), isResolved: z.boolean() })),
  raisedAt: timestampSchema,
  acknowledgedAt: timestampSchema.nullable(),
  acknowledgedBy: publicProfileSchema.nullable(),
  /** When the link worked again, or the last of `computers` was back in its expected state. */
  resolvedAt: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export function isAlertOpen(alert: Pick<Alert, 'acknowledgedAt' | 'resolvedAt'>): boolean {
  return alert.acknowledgedAt === null && alert.resolvedAt === null;
}

/** Sent once to the whole team. */
export const alertRaisedEvent = defineEvent('alert.raised', { alert: alertSchema });
export type AlertRaisedEvent = z.infer<typeof alertRaisedEvent>;

/** Sent to the whole team when an alert is acknowledged, or resolved for any of its computers. */
export const alertUpdatedEvent = defineEvent('alert.updated', { alert: alertSchema });
export type AlertUpdatedEvent = z.infer<typeof alertUpdatedEvent>;

const alertParams = z.object({ alertId: idSchema });

export const listAlertsEndpoint = defineEndpoint({
  method: 'get',
  path: '/alerts',
  summary: "List the open alerts of the caller's teams, newest first",
  response: z.object({ alerts: z.array(alertSchema) }),
});

export const getAlertEndpoint = defineEndpoint({
  method: 'get',
  path: '/alerts/{alertId}',
  summary: 'Get an alert, open or not',
  params: alertParams,
  response: alertSchema,
});

export const acknowledgeAlertEndpoint = defineEndpoint({
  method: 'post',
  path: '/alerts/{alertId}/acknowledge',
  summary: 'Acknowledge an alert for the whole team, unless it is no longer open',
  params: alertParams,
  response: alertSchema,
});

export const silenceComputerEndpoint = defineEndpoint({
  method: 'put',
  path: '/computers/{computerId}/silence',
  summary: "Turn a computer's alerts off or on for the whole team",
  params: z.object({ computerId: idSchema }),
  body: z.object({ isSilenced: z.boolean() }),
  response: computerSchema,
});
