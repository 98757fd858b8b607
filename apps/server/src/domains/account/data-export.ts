import {
  DATA_EXPORT_FILE_NAME,
  DATA_EXPORT_MIME,
  DATA_EXPORTS_PER_HOUR,
} from '@wardroom/contracts/account';
import { HOUR_MS } from '@wardroom/contracts/common';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { ExportEntry, UserDataHandler } from '../domain-module';
import { createResponseStream } from '../../infrastructure/http/response-stream';
import type { HttpContext } from '../../infrastructure/http/route';
import { enforceRateLimit } from '../../infrastructure/rate-limits/rate-limits';
import { getAccount } from './profile';
import { createZipStream } from './zip-archive';

export async function exportAccountData(
  { database, clock, logger }: ServerContext,
  http: HttpContext,
  handlers: UserDataHandler[],
  userId: string,
): Promise<Response> {
  const now = clock.now();
  const limit = {
    key: `data-export:${userId}`,
    maxCount: DATA_EXPORTS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await enforceRateLimit(database, limit, now);

  const entryLists: ExportEntry[][] = [
    [{ path: 'profile.json', json: await getAccount(database, userId) }],
  ];
  for (const handler of handlers) entryLists.push((await handler.exportUser?.(userId)) ?? []);
  await recordAuditEvent(database, {
    action: 'account.exported',
    actorId: userId,
    subjectId: userId,
    createdAt: now,
  });

  const archive = createResponseStream(
    http,
    () => createZipStream(entryLists.flat()),
    error => logger.warn({ error }, 'data export interrupted'),
  );
  return http.body(archive, 200, {
    'Content-Type': DATA_EXPORT_MIME,
    'Content-Disposition': `attachment; filename="${DATA_EXPORT_FILE_NAME}"`,
  });
}
