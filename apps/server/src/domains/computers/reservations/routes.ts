import {
  cancelStartRequestEndpoint,
  endReservationEndpoint,
  getStartRequestEndpoint,
  requestStartEndpoint,
  reserveComputerEndpoint,
} from '@wardroom/contracts/computers';
import { createRoute, type Route } from '../../../infrastructure/http/route';
import type { ServerContext } from '../../context';
import { endReservation, reserveComputer } from './reservations';
import { cancelStartRequest, getStartRequest, requestStart } from './start-requests';

export function createReservationRoutes(context: ServerContext): Route[] {
  return [
    createRoute(reserveComputerEndpoint, ({ caller: { userId }, params, body }) =>
      reserveComputer(context, { ...params, userId }, body),
    ),
    createRoute(endReservationEndpoint, ({ caller: { userId }, params }) =>
      endReservation(context, { ...params, userId }),
    ),
    createRoute(requestStartEndpoint, ({ caller: { userId }, params, body }) =>
      requestStart(context, { ...params, userId }, body),
    ),
    createRoute(getStartRequestEndpoint, ({ caller: { userId }, params }) =>
      getStartRequest(context, { ...params, userId }),
    ),
    createRoute(cancelStartRequestEndpoint, ({ caller: { userId }, params }) =>
      cancelStartRequest(context, { ...params, userId }),
    ),
  ];
}
