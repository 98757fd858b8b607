import {
  createReceiptEndpoint,
  deleteReceiptEndpoint,
  exportReceiptsEndpoint,
  listReceiptChangesEndpoint,
  readReceiptEndpoint,
  saveReceiptEndpoint,
  updateReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { createRawRoute, createRoute } from '../../infrastructure/http/route';
import { listReceiptChanges } from './changes';
import { encryptPlaintextReceipts } from './encryption-migration';
import { exportReceipts } from './export';
import { readReceipt } from './reading';
import { createReceipt, deleteReceipt, saveReceipt } from './receipts';
import { startStaleReadSweep } from './stale-reads';
import { receipts } from './tables';
import { createReceiptsUserDataHandler } from './user-data';

export function createReceiptsModule(context: ServerContext): DomainModule {
  return {
    routes: [
      createRoute(listReceiptChangesEndpoint, ({ caller, query }) =>
        listReceiptChanges(context, caller.userId, query),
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
      createRoute(updateReceiptEndpoint, ({ caller, params, body }) =>
        saveReceipt(context, { ...params, ownerId: caller.userId }, body),
      ),
      createRawRoute(exportReceiptsEndpoint, ({ caller, query, http }) =>
        exportReceipts(context, http, caller.userId, query),
      ),
      createRoute(deleteReceiptEndpoint, ({ caller, params }) =>
        deleteReceipt(context, { ...params, ownerId: caller.userId }),
      ),
    ],
    encryptedColumns: [{ valueColumn: receipts.encryptedFields, idColumn: receipts.id }],
    userData: createReceiptsUserDataHandler(context),
    async startWorker() {
      await encryptPlaintextReceipts(context);
      return startStaleReadSweep(context);
    },
  };
}
