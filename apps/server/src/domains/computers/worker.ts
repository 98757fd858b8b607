import { SECOND_MS } from '@wardroom/contracts/common';
import { startClaimLoop } from '../../infrastructure/jobs/claim-loop';
import { startPeriodicTask, type BackgroundWorker } from '../../infrastructure/jobs/periodic-task';
import { checkAction, claimActionChecks } from './actions/track-action';
import { claimAlertMails, sendAlertMail } from './alerts/mail-queue';
import type { ComputersContext } from './context';
import { claimLinks } from './links/link-rows';
import { assignUpgradedLinkKinds } from './links/secrets';
import { pollLink } from './polling/poll-link';
import { readNextComputer } from './polling/read-computer';
import { claimExpiredReservations, expireReservation } from './reservations/reservations';
import { settleStartRequests } from './reservations/start-requests';
import { claimDueSchedules, runSchedule } from './schedules/run-schedule';

/** A request that hangs costs only a socket, so the limit is high enough that it delays no other. */
const PROVIDER_CONCURRENCY = 2000;
const MAIL_CONCURRENCY = 10;
const EXPIRY_CONCURRENCY = 10;
const SHORT_INTERVAL_MS = 200;
/** 50 listings a second. More links lengthen the interval instead of saturating the instance. */
const LISTING_BATCH_SIZE = 10;

/** Each kind of work has its own loop, so that a backlog of listings delays no action. */
export async function startComputersWorker(context: ComputersContext): Promise<BackgroundWorker> {
  await assignUpgradedLinkKinds(context);
  const loops = [
    startClaimLoop(context.logger, {
      name: 'listing',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      batchSize: LISTING_BATCH_SIZE,
      claimRows: maxCount => claimLinks(context, 'nextPollAt', maxCount),
      processRow: link => pollLink(context, link),
    }),
    startClaimLoop(context.logger, {
      name: 'action check',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      claimRows: maxCount => claimActionChecks(context, maxCount),
      processRow: action => checkAction(context, action),
    }),
    startClaimLoop(context.logger, {
      name: 'computer read',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      claimRows: maxCount => claimLinks(context, 'nextReadAt', maxCount),
      processRow: link => readNextComputer(context, link),
    }),
    startClaimLoop(context.logger, {
      name: 'alert mail',
      concurrency: MAIL_CONCURRENCY,
      intervalMs: SECOND_MS / 2,
      claimRows: maxCount => claimAlertMails(context, maxCount),
      processRow: mail => sendAlertMail(context, mail),
    }),
    startClaimLoop(context.logger, {
      name: 'schedule',
      concurrency: PROVIDER_CONCURRENCY,
      intervalMs: SHORT_INTERVAL_MS,
      claimRows: maxCount => claimDueSchedules(context, maxCount),
      processRow: ({ computerId }) => runSchedule(context, computerId),
    }),
    startClaimLoop(context.logger, {
      name: 'reservation expiry',
      concurrency: EXPIRY_CONCURRENCY,
      intervalMs: SECOND_MS,
      claimRows: maxCount => claimExpiredReservations(context, maxCount),
      processRow: ({ computerId }) => expireReservation(context, computerId),
    }),
    startPeriodicTask(context.logger, 'start requests', SECOND_MS, () =>
      settleStartRequests(context),
    ),
  ];
  return {
    async stop() {
      await Promise.all(loops.map(loop => loop.stop()));
      context.providers.closeConnections();
    },
  };
}
