import { z } from 'zod';
import { defineEndpoint, idSchema } from '../common';
import { computerSchema } from './computer';
import { reservationInputSchema, startRequestSchema } from './reservations';

// The client generates both ids, so that a repeated request creates nothing new.
const reservationParams = z.object({ computerId: idSchema, reservationId: idSchema });
const requestParams = z.object({ computerId: idSchema, requestId: idSchema });

export const reserveComputerEndpoint = defineEndpoint({
  method: 'put',
  path: '/computers/{computerId}/reservations/{reservationId}',
  summary: "Reserve a computer, replacing the caller's own reservation of it",
  params: reservationParams,
  body: reservationInputSchema,
  response: computerSchema,
});

export const endReservationEndpoint = defineEndpoint({
  method: 'delete',
  path: '/computers/{computerId}/reservations/{reservationId}',
  summary: 'End a reservation as its holder or an admin, unless it has already ended',
  params: reservationParams,
  response: computerSchema,
});

export const requestStartEndpoint = defineEndpoint({
  method: 'put',
  path: '/computers/{computerId}/start-requests/{requestId}',
  summary: 'Ask in the team conversation for a stopped computer to be started and reserved',
  params: requestParams,
  body: reservationInputSchema,
  response: computerSchema,
});

export const getStartRequestEndpoint = defineEndpoint({
  method: 'get',
  path: '/computers/{computerId}/start-requests/{requestId}',
  summary: 'Get a start request in any state',
  params: requestParams,
  response: startRequestSchema,
});

export const cancelStartRequestEndpoint = defineEndpoint({
  method: 'delete',
  path: '/computers/{computerId}/start-requests/{requestId}',
  summary: "Withdraw the caller's pending start request, or decline another as an admin",
  params: requestParams,
  response: computerSchema,
});
