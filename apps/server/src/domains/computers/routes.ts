import {
  acknowledgeAlertEndpoint,
  cancelStartRequestEndpoint,
  endReservationEndpoint,
  getAlertEndpoint,
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  getStartRequestEndpoint,
  getUsageEndpoint,
  linkProviderEndpoint,
  listActivityEndpoint,
  listAlertsEndpoint,
  listComputerNoticesEndpoint,
  listComputersEndpoint,
  listComputerSummariesEndpoint,
  listSparklinesEndpoint,
  recheckComputerEndpoint,
  removeProviderLinkEndpoint,
  removeScheduleEndpoint,
  requestStartEndpoint,
  reserveComputerEndpoint,
  runComputerActionEndpoint,
  saveScheduleEndpoint,
  setComputerPriceEndpoint,
  silenceComputerEndpoint,
} from '@wardroom/contracts/computers';
import { createRawRoute, createRoute, type Route } from '../../infrastructure/http/route';
import { recheckComputer } from './actions/recheck';
import { runComputerAction } from './actions/run-action';
import { listActivity } from './activity';
import { acknowledgeAlert, getAlert, listOpenAlerts, silenceComputer } from './alerts/alerts';
import type { ComputersContext } from './context';
import { getCpuHistory, listSparklines } from './history/cpu-history';
import { createLargeTeamCache } from './large-team-cache';
import { removeProviderLink } from './links/remove-link';
import { linkProvider } from './links/save-link';
import { listNotices } from './notices/notices';
import { encodeComputerList, getComputerDetail } from './queries';
import { endReservation, reserveComputer } from './reservations/reservations';
import { cancelStartRequest, getStartRequest, requestStart } from './reservations/start-requests';
import { removeSchedule, saveSchedule } from './schedules/schedules';
import { listComputerSummaries } from './summaries';
import { setCustomPrice } from './usage/custom-prices';
import { getUsageReport, type MonthUsage } from './usage/usage-report';

export function createComputerRoutes(context: ComputersContext): Route[] {
  const { database } = context;
  const getCachedList = createLargeTeamCache<Buffer>(database);
  const getCachedUsage = createLargeTeamCache<MonthUsage>(database);
  return [
    createRawRoute(listComputersEndpoint, async ({ caller: { userId }, params, query, http }) => {
      const json = await encodeComputerList(context, getCachedList, {
        ...params,
        ...query,
        userId,
      });
      return http.body(json, 200, { 'Content-Type': 'application/json' });
    }),
    createRoute(listComputerSummariesEndpoint, ({ caller }) =>
      listComputerSummaries(database, caller.userId),
    ),
    createRoute(getComputerEndpoint, ({ caller: { userId }, params, query }) =>
      getComputerDetail(context, { ...params, ...query, userId }),
    ),
    createRoute(listActivityEndpoint, ({ caller: { userId }, params, query }) =>
      listActivity(database, { ...params, ...query, userId }),
    ),
    createRoute(getCpuHistoryEndpoint, ({ caller: { userId }, params, query }) =>
      getCpuHistory(context, { ...params, userId }, query.range),
    ),
    createRoute(listSparklinesEndpoint, ({ caller: { userId }, params, query }) =>
      listSparklines(context, { ...params, userId }, query.ids),
    ),
    createRoute(runComputerActionEndpoint, ({ caller: { userId }, params }) =>
      runComputerAction(context, { computerId: params.computerId, userId }, params.action),
    ),
    createRoute(recheckComputerEndpoint, ({ caller: { userId }, params }) =>
      recheckComputer(context, { ...params, userId }),
    ),
    createRoute(linkProviderEndpoint, ({ caller: { userId }, params, body }) =>
      linkProvider(context, { ...params, userId }, body),
    ),
    createRoute(removeProviderLinkEndpoint, ({ caller: { userId }, params }) =>
      removeProviderLink(context, { ...params, userId }),
    ),
    createRoute(listAlertsEndpoint, ({ caller }) => listOpenAlerts(database, caller.userId)),
    createRoute(getAlertEndpoint, ({ caller: { userId }, params }) =>
      getAlert(database, { ...params, userId }),
    ),
    createRoute(acknowledgeAlertEndpoint, ({ caller: { userId }, params }) =>
      acknowledgeAlert(context, { ...params, userId }),
    ),
    createRoute(silenceComputerEndpoint, ({ caller: { userId }, params, body }) =>
      silenceComputer(context, { ...params, userId }, body.isSilenced),
    ),
    createRoute(saveScheduleEndpoint, ({ caller: { userId }, params, body }) =>
      saveSchedule(context, { ...params, userId }, body),
    ),
    createRoute(removeScheduleEndpoint, ({ caller: { userId }, params }) =>
      removeSchedule(context, { ...params, userId }),
    ),
    createRoute(listComputerNoticesEndpoint, ({ caller }) => listNotices(context, caller.userId)),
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
    createRoute(getUsageEndpoint, ({ caller: { userId }, params, query }) =>
      getUsageReport(context, getCachedUsage, { ...params, ...query, userId }),
    ),
    createRoute(setComputerPriceEndpoint, ({ caller: { userId }, params, body }) =>
      setCustomPrice(context, { ...params, userId }, body.hourlyPrice),
    ),
  ];
}
