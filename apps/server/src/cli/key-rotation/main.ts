import { createDiskFileStore } from '../../infrastructure/file-store/file-store';
import { ConfigError, parseConfig } from '../../infrastructure/config/config';
import { connectDatabase } from '../../infrastructure/database/connection';
import { migrateDatabase } from '../../infrastructure/database/migrate';
import { createLogger } from '../../infrastructure/logger';
import { runProcess } from '../../infrastructure/process';
import { createKeyring } from '../../infrastructure/encryption/keyring';
import { reencryptAllData } from './reencrypt';

// The operator's command `node apps/server/dist/reencrypt.js`. It takes the server's configuration,
// and runs beside the server once every instance has the new key first in ENCRYPTION_KEYS.

await runProcess(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const keyring = createKeyring(config.ENCRYPTION_KEYS);
  const fileStore = await createDiskFileStore(config.FILE_DIRECTORY);
  const database = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database, logger);

  let totalStaleCount = 0;
  for await (const result of reencryptAllData({ database, keyring, fileStore, logger })) {
    console.log(
      `${result.name}: ${result.reencryptedCount} re-encrypted, ${result.staleCount} left`,
    );
    totalStaleCount += result.staleCount;
  }
  await database.$client.end();

  if (totalStaleCount > 0) {
    throw new ConfigError(
      `Values not yet under key ${keyring.activeKeyId}: ${totalStaleCount}. Keep the old keys, check ` +
        'that this command and every server have the same ENCRYPTION_KEYS and FILE_DIRECTORY, ' +
        'and run it again.',
    );
  }
  console.log(`All data uses key ${keyring.activeKeyId}. Only older backups need the other keys.`);
});
