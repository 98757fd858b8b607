import { z } from 'zod';
import {
  createSingleLineSchema,
  createTolerantEnumSchema,
  DAY_MS,
  idSchema,
  publicProfileSchema,
  timestampSchema,
} from '../common';

const RESERVATION_MAX_MINUTES = 24 * 60;
export const RESERVATION_NOTE_LENGTH = { min: 0, max: 100 };
export const RESERVATIONS_PER_HOUR = 60;
export const START_REQUEST_LIFETIME_MS = DAY_MS;

/** Also the body of a start request, which becomes a reservation. */
export const reservationInputSchema = z.object({
  durationMinutes: z.int().min(1).max(RESERVATION_MAX_MINUTES),
  note: createSingleLineSchema(RESERVATION_NOTE_LENGTH).default(''),
});
export type ReservationInput = z.infer<typeof reservationInputSchema>;

export const reservationSchema = z.object({
  id: idSchema,
  holder: publicProfileSchema,
  note: z.string(),
  endsAt: timestampSchema,
});
export type Reservation = z.infer<typeof reservationSchema>;

const startRequestStateSchema = createTolerantEnumSchema(
  ['pending', 'fulfilled', 'declined', 'withdrawn', 'expired'],
  'expired',
);
export type StartRequestState = z.infer<typeof startRequestStateSchema>;

/** It is fulfilled when the computer runs, whoever or whatever started it. */
export const startRequestSchema = z.object({
  id: idSchema,
  requester: publicProfileSchema,
  durationMinutes: z.int(),
  note: z.string(),
  state: startRequestStateSchema,
  expiresAt: timestampSchema,
  /** Who started the computer, or declined or withdrew the request. */
  closedBy: publicProfileSchema.nullable(),
});
export type StartRequest = z.infer<typeof startRequestSchema>;
