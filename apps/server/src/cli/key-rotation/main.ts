import { createDependencies } from '../../dependencies';
import { ConfigError, parseConfig } from '../../infrastructure/config/config';
import { runProcess } from '../../infrastructure/process';
import { openInstance } from '../../instance';
import { reencryptAllData } from './reencrypt';

// The operator's command `node apps/server/dist/reencrypt.js`. It takes the server's configuration,
// and runs beside the server once every instance has the new key first in ENCRYPTION_KEYS.

await runProcess(async () => {
  const { context, modules } = await openInstance(
    await createDependencies(parseConfig(process.env)),
  );
  const { database, keyring } = context;

  let totalStaleCount = 0;
  for await (const result of reencryptAllData(context, modules)) {
    console.log(
      `${result.name}: ${result.reencryptedCount} re-encrypted, ${result.staleCount} left`,
    );
    totalStaleCount += result.staleCount;
  }
  await database.$client.end();

  if (totalStaleCount > 0) {
    throw new ConfigError(
      `Values not yet under key ${keyring.activeKeyId}: ${totalStaleCount}. Keep the old keys, check ` +
        'that this command and every server have the same ENCRYPTION_KEYS and file store, ' +
        'and run it again.',
    );
  }
  console.log(`All data uses key ${keyring.activeKeyId}. Only older backups need the other keys.`);
});
