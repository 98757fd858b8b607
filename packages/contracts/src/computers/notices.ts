import { z } from 'zod';
import {
  createTolerantArraySchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  publicProfileSchema,
  timestampSchema,
} from '../common';

const noticeKindSchema = z.enum([
  // For the holder of a reservation.
  'stop_requested',
  'restart_requested',
  'reservation_revoked',
  // For the member who asked for a start. `request_started` gave no reservation, as another exists.
  'request_reserved',
  'request_started',
  'request_declined',
  // For the admin who started it, when the member's reservation ends.
  'stop_reminder',
  // For the whole team.
  'stop_warning',
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** Something about a reservation, a start request or a schedule that a client notifies of once. */
const computerNoticeSchema = z.object({
  id: idSchema,
  kind: noticeKindSchema,
  teamId: idSchema,
  computerId: idSchema,
  computerName: z.string(),
  actor: publicProfileSchema.nullable(),
  /** The reservation's end for `request_reserved`, and the time of the stop for `stop_warning`. */
  expiresAt: timestampSchema,
});
export type ComputerNotice = z.infer<typeof computerNoticeSchema>;

export const listComputerNoticesEndpoint = defineEndpoint({
  method: 'get',
  path: '/computer-notices',
  summary: "List the caller's unexpired notices, newest first",
  response: z.object({ notices: createTolerantArraySchema(computerNoticeSchema) }),
});

/** Sent to the notice's recipients, who then list their notices. */
export const computerNoticeEvent = defineEvent('computer.notice', { computerId: idSchema });
export type ComputerNoticeEvent = z.infer<typeof computerNoticeEvent>;
