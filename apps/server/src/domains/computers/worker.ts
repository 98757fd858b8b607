import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { prepareClaim, startClaimLoop } from '../../infrastructure/jobs/claim-loop';
import { startPeriodicTask, type BackgroundWorker } from '../../infrastructure/jobs/periodic-task';
import { ACTION_LEASE_MS, checkAction } from './actions/track-action';
import { MAIL_LEASE_MS, sendAlertMail } from './alerts/mail-queue';
import type { ComputersContext } from './context';
import { assignUpgradedLinkKinds } from './links/secrets';
import { pollLink } from './polling/poll-link';
import { readNextComputer } from './polling/read-computer';
import { expireReservation } from './reservations/reservations';
import { processStartRequests } from './reservations/start-requests';
import { reservations, type ReservationRow } from './reservations/tables';
import { runSchedule } from './schedules/run-schedule';
import {
  alertMails,
  computerActions,
  providerLinks,
  schedules,
  type AlertMailRow,
  type ComputerActionRow,
  type ProviderLinkRow,
  type ScheduleRow,
} from './tables';
import { recordUsage } from './usage/record-usage';

/** A request that hangs costs only a socket, so the limit is high enough that it delays no other. */
const PROVIDER_CONCURRENCY = 2000;
const MAIL_CONCURRENCY = 10;
const EXPIRY_CONCURRENCY = 10;
const SHORT_INTERVAL_MS = 200;
/** Several runs a minute, so that a late one skips no minute. */
const USAGE_INTERVAL_MS = 20 * SECOND_MS;
/** 50 listings a second. More links lengthen the interval instead of saturating the instance. */
const LISTING_BATCH_SIZE = 10;
/** Exceeds the duration of a listing of several slow pages. */
const LINK_LEASE_MS = MINUTE_MS;
/** For work that sets its row's next time in its first transaction. */
const SHORT_LEASE_MS = 20 * SECOND_MS;

/** Each queue precedes those in which its work makes rows due. */
export const QUEUES = {
  listing: { table: providerLinks, idKey: 'id', dueAtKey: 'nextPollAt', leaseMs: LINK_LEASE_MS },
  computerRead: {
    table: providerLinks,
    idKey: 'id',
    dueAtKey: 'nextReadAt',
    leaseMs: LINK_LEASE_MS,
  },
  reservationExpiry: {
    table: reservations,
    idKey: 'id',
    dueAtKey: 'nextCheckAt',
    leaseMs: SHORT_LEASE_MS,
  },
  schedule: {
    table: schedules,
    idKey: 'computerId',
    dueAtKey: 'nextCheckAt',
    leaseMs: SHORT_LEASE_MS,
  },
  actionCheck: {
    table: computerActions,
    idKey: 'id',
    dueAtKey: 'nextCheckAt',
    leaseMs: ACTION_LEASE_MS,
  },
  alertMail: { table: alertMails, idKey: 'id', dueAtKey: 'nextAttemptAt', leaseMs: MAIL_LEASE_MS },
} as const;

/** Each kind of work has its own loop, so that a backlog of listings delays no action. */
export async function startComputersWorker(context: ComputersContext): Promise<BackgroundWorker> {
  await assignUpgradedLinkKinds(context);
  const loops = [
    startClaimLoop<ProviderLinkRow>(context.logger, {
      name: 'listing',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      batchSize: LISTING_BATCH_SIZE,
      claimRows: prepareClaim(context, QUEUES.listing),
      processRow: link => pollLink(context, link),
    }),
    startClaimLoop<ComputerActionRow>(context.logger, {
      name: 'action check',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      claimRows: prepareClaim(context, QUEUES.actionCheck),
      processRow: action => checkAction(context, action),
    }),
    startClaimLoop<ProviderLinkRow>(context.logger, {
      name: 'computer read',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      claimRows: prepareClaim(context, QUEUES.computerRead),
      processRow: link => readNextComputer(context, link),
    }),
    startClaimLoop<AlertMailRow>(context.logger, {
      name: 'alert mail',
      concurrency: MAIL_CONCURRENCY,
      intervalMs: SECOND_MS / 2,
      claimRows: prepareClaim(context, QUEUES.alertMail),
      processRow: mail => sendAlertMail(context, mail),
    }),
    startClaimLoop<ScheduleRow>(context.logger, {
      name: 'schedule',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      claimRows: prepareClaim(context, QUEUES.schedule),
      processRow: ({ computerId }) => runSchedule(context, computerId),
    }),
    startClaimLoop<ReservationRow>(context.logger, {
      name: 'reservation expiry',
      concurrency: EXPIRY_CONCURRENCY,
      intervalMs: SECOND_MS,
      claimRows: prepareClaim(context, QUEUES.reservationExpiry),
      processRow: ({ computerId }) => expireReservation(context, computerId),
    }),
    startPeriodicTask(context.logger, 'start requests', SECOND_MS, () =>
      processStartRequests(context),
    ),
    startPeriodicTask(context.logger, 'usage recording', USAGE_INTERVAL_MS, () =>
      recordUsage(context.database, context.clock.now()),
    ),
  ];
  return {
    async stop() {
      await Promise.all(loops.map(loop => loop.stop()));
      context.providers.closeConnections();
    },
  };
}
