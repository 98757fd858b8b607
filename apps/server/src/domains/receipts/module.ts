import {
  createReceiptEndpoint,
  deleteReceiptEndpoint,
  listReceiptChangesEndpoint,
  readReceiptEndpoint,
  saveReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { createRoute } from '../../infrastructure/http/route';
import { listReceiptChanges } from './changes';
import { readReceipt } from './reading';
import { createReceipt, deleteReceipt, saveReceipt } from './receipts';
import { startStaleReadSweep } from './stale-reads';
import { createReceiptsUserDataHandler } from './user-data';

export function createReceiptsModule(context: ServerContext): DomainModule {
  return {
    routes: [
      createRoute(listReceiptChangesEndpoint, ({ caller, query }) =>
        listReceiptChanges(context.database, caller.userId, query.after),
      ),
      createRoute(createReceiptEndpoint, ({ caller, body }) =>
        createReceipt(context, caller.userId, body),
      ),
      createRoute(readReceiptEndpoint, ({ caller, params }) =>
        readReceipt(context, { ...params, ownerId: caller.userId }),
      ),
      createRoute(saveReceiptEndpoint, ({ caller, params, body }) =>
        saveReceipt(context, { ...params, ownerId: caller.userId }, body),
      ),
      createRoute(deleteReceiptEndpoint, ({ caller, params }) =>
        deleteReceipt(context, { ...params, ownerId: caller.userId }),
      ),
    ],
    userData: createReceiptsUserDataHandler(context),
    startWorker: () => startStaleReadSweep(context),
  };
}
