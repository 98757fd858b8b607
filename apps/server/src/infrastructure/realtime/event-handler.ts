import type { EventSchema, SocketEvent } from '@wardroom/contracts/common';
import { z } from 'zod';
import { validateInput } from '../http/validation';
import type { Connection } from './connection';

export interface EventHandler {
  eventType: string;
  handleFrame(frame: unknown, connection: Connection): void | Promise<void>;
}

/**
 * Handlers start in the order of their frames and run concurrently. An `AppError` that `handler`
 * throws reaches the client as `error {code, clientId}`.
 */
export function createEventHandler<Event extends SocketEvent>(
  schema: EventSchema<Event>,
  handler: (event: Event, connection: Connection) => void | Promise<void>,
): EventHandler {
  const compiledSchema = z.compile(schema);
  return {
    eventType: schema.shape.type.value,
    handleFrame: (frame, connection) =>
      handler(validateInput(compiledSchema, frame, 'frame'), connection),
  };
}
