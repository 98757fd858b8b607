import { fetchEndpoint } from '../../../../dev/api-client';
import { OK, ROLES, ROUTE_ROWS } from './access-table';

function findRow(route) {
  return ROUTE_ROWS.find(([rowRoute]) => rowRoute === route);
}

/** The most privileged user whom `route` accepts, or the owner when it accepts no one. */
export function getAllowedUser(scenario, route) {
  const [, expectedStatuses] = findRow(route);
  return scenario[ROLES.at(expectedStatuses.lastIndexOf(OK))];
}

/** Resolves to the `{ params, query, body }` of the route's row in the access table. */
export async function buildRouteRequest(scenario, route) {
  const [, , buildRequest] = findRow(route);
  const request = await buildRequest?.(scenario);
  const { ids, teammate } = scenario;
  const defaults = { ...ids, memberId: teammate.id, userId: teammate.id, variant: 'original' };
  const params = Object.entries({ ...defaults, ...request?.params }).filter(([name]) =>
    route.includes(`{${name}}`),
  );
  return { ...request, params: Object.fromEntries(params) };
}

/** Sends the request as `user`, or anonymously without one, and resolves to the status. */
export async function sendRouteRequest(server, route, request, user) {
  const [method, path] = route.split(' ');
  const accessToken = await user?.getAccessToken();
  const response = await fetchEndpoint(server.url, { method, path }, request, accessToken);
  await response.arrayBuffer();
  return response.status;
}
