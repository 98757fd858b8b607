import {
  createReceiptEndpoint,
  deleteReceiptEndpoint,
  listReceiptChangesEndpoint,
  readReceiptEndpoint,
  saveReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { handleEndpoint } from '../http/route';
import { listReceiptChanges } from './changes';
import { readReceipt } from './reading';
import { createReceipt, deleteReceipt, saveReceipt } from './receipts';
import { startStaleReadSweep } from './stale-reads';
import { createReceiptsUserDataHandler } from './user-data';

export function createReceiptsModule(context: ServerContext): DomainModule {
  return {
    routes: [
      handleEndpoint(listReceiptChangesEndpoint, ({ caller, query }) =>
        listReceiptChanges(context.database, caller.userId, query.after),
      ),
      handleEndpoint(createReceiptEndpoint, ({ caller, body }) =>
        createReceipt(context, caller.userId, body),
      ),
      handleEndpoint(readReceiptEndpoint, ({ caller, params }) =>
        readReceipt(context, { ...params, ownerId: caller.userId }),
      ),
      handleEndpoint(saveReceiptEndpoint, ({ caller, params, body }) =>
        saveReceipt(context, { ...params, ownerId: caller.userId }, body),
      ),
      handleEndpoint(deleteReceiptEndpoint, ({ caller, params }) =>
        deleteReceipt(context, { ...params, ownerId: caller.userId }),
      ),
    ],
    userData: createReceiptsUserDataHandler(context),
    startWorker: () => startStaleReadSweep(context),
  };
}
