import type { z } from 'zod';
import { defineEvent, idSchema } from '../common';
import { computerSchema } from './computer';

/** Sent to the whole team when a computer's state, action or activity changes. */
export const computerUpdatedEvent = defineEvent('computer.updated', { computer: computerSchema });
export type ComputerUpdatedEvent = z.infer<typeof computerUpdatedEvent>;

/**
 * Sent to the whole team when a requested listing ends, when computers appear or disappear, and
 * when the link or its status changes. A client refetches without `refresh`, which requests no
 * further event.
 */
export const computersChangedEvent = defineEvent('computers.changed', { teamId: idSchema });
export type ComputersChangedEvent = z.infer<typeof computersChangedEvent>;
