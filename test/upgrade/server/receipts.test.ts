import { encryptPlaintextReceipts } from '@wardroom/server/domains/receipts/encryption-migration';
import { receipts, unencryptedReceipts } from '@wardroom/server/domains/receipts/tables';
import { expect, it, vi } from 'vitest';
import { listReceipts } from '../../factories/receipts';
import { setUpUpgradedServer } from './upgraded-server';

const { server, maya } = await setUpUpgradedServer('1.0.0');
const { database, context } = server;
const upgradedReceipts = await listReceipts(maya);

/** Restores the state that the SQL migration leaves. */
async function restorePlaintext() {
  await database.update(receipts).set({ encryptedFields: null });
  await database
    .insert(unencryptedReceipts)
    .values(
      upgradedReceipts.map(receipt => ({ receiptId: receipt.id, fields: JSON.stringify(receipt) })),
    );
}

it('leaves no merchant as plaintext', async () => {
  const { rows } = await database.execute(
    'SELECT receipts::text FROM receipts UNION ALL SELECT fields FROM unencrypted_receipts',
  );

  expect(JSON.stringify(rows)).not.toContain(upgradedReceipts[0].merchant);
});

it('keeps every field when two instances encrypt at once', async () => {
  await restorePlaintext();

  await Promise.all([server.startInstance(), server.startInstance()]);

  expect(await listReceipts(maya)).toEqual(upgradedReceipts);
});

it('keeps every field when the encryption is interrupted', async () => {
  await restorePlaintext();
  const getKey = vi.fn().mockImplementationOnce(context.keyring.getKey);
  const keyring = { ...context.keyring, getKey };
  const [firstRun] = await Promise.allSettled([encryptPlaintextReceipts({ ...context, keyring })]);

  await server.startInstance();

  expect(firstRun.status).toBe('rejected');
  expect(await listReceipts(maya)).toEqual(upgradedReceipts);
});
