import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  deleteReceiptEndpoint,
  readReceiptEndpoint,
  saveReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createReceipt,
  listReceipts,
  RECEIPT_DETAILS,
} from '../../../../../test/factories/receipts';
import { createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { AiResponseError } from '../../infrastructure/ai/ai-client';
import { rateLimits } from '../../infrastructure/rate-limits/tables';
import { runReceiptChange } from './changes';
import { updateReceipt } from './rows';

const EMPTY_FAILED_RECEIPT = {
  state: 'failed',
  merchant: null,
  date: null,
  total: null,
  currency: null,
  items: [],
};

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });
let owner, params;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T09:00:00Z');
  aiClient.requests.length = 0;
  owner = await server.createUser({ aiConsentAt: server.clock.now() });
  ({ params } = await createReceipt(server, owner));
});

const readReceipt = (user = owner) => user.request(readReceiptEndpoint, { params });

/** Starts a read that the model completes only when the returned function is called. */
async function startPendingRead() {
  const response = aiClient.queueControlledResponse();
  const result = readReceipt();
  await response.waitForRequest();
  return function finishRead() {
    response.sendText(JSON.stringify(RECEIPT_DETAILS));
    response.finish();
    return result;
  };
}

it("returns the model's fields for review", async () => {
  aiClient.queueResponse(JSON.stringify(RECEIPT_DETAILS));
  expect(await readReceipt()).toMatchObject({ ...RECEIPT_DETAILS, state: 'review' });
});

it('sends the image as a JPEG', async () => {
  await readReceipt();
  expect(await sharp(aiClient.requests[0].jpegs[0]).metadata()).toMatchObject({ format: 'jpeg' });
});

it('repeats the JSON schema in the prompt', async () => {
  await readReceipt();
  const [{ prompt, jsonSchema }] = aiClient.requests;
  expect(prompt).toContain(JSON.stringify(jsonSchema));
});

it('does not call the model without consent', async () => {
  owner = await server.createUser();
  ({ params } = await createReceipt(server, owner));

  await expect(readReceipt()).rejects.toMatchObject({ code: 'ai_consent_required' });
  expect(aiClient.requests).toEqual([]);
});

it('returns 404 for another user', async () => {
  const otherUser = await server.createUser({ aiConsentAt: server.clock.now() });
  await expect(readReceipt(otherUser)).rejects.toMatchObject({ status: 404 });
});

describe('failure', () => {
  it.each(['I cannot help with that.', '{"merchant": "Caf', '[]', '{}'])(
    'leaves the fields empty when the output is %j',
    async output => {
      aiClient.queueResponse(output);
      expect(await readReceipt()).toMatchObject(EMPTY_FAILED_RECEIPT);
    },
  );

  it('leaves the fields empty when the model throws', async () => {
    aiClient.queueFailure();
    expect(await readReceipt()).toMatchObject(EMPTY_FAILED_RECEIPT);
  });

  it('aborts the model call after 60 seconds', async () => {
    const createTimeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
    onTestFinished(() => createTimeout.mockRestore());
    aiClient.queueControlledResponse();

    expect(await readReceipt()).toMatchObject(EMPTY_FAILED_RECEIPT);
    expect(createTimeout).toHaveBeenCalledWith(60_000);
  });

  it('allows another read', async () => {
    aiClient.queueFailure();
    await readReceipt();
    aiClient.queueResponse(JSON.stringify(RECEIPT_DETAILS));
    expect((await readReceipt()).state).toBe('review');
  });

  it.each([
    [2, 'failed'],
    [0.5, 'reading'],
  ])('at start-up, marks a read that is %d minutes old as %s', async (ageMinutes, state) => {
    const readStartedAt = server.clock.now();
    await runReceiptChange(server.database, owner.id, (transaction, sequence) =>
      updateReceipt(transaction, server.context.keyring, params.receiptId, {
        state: 'reading',
        readStartedAt,
        sequence,
      }),
    );
    server.clock.advanceTime(ageMinutes * MINUTE_MS);

    await server.startInstance();

    expect(await listReceipts(owner)).toMatchObject([{ state }]);
  });
});

describe('while the model is reading', () => {
  it('keeps what the user saves', async () => {
    const finishRead = await startPendingRead();
    const body = { ...RECEIPT_DETAILS, merchant: 'Typed name' };
    await owner.request(saveReceiptEndpoint, { params, body });

    expect(await finishRead()).toMatchObject({ state: 'confirmed', merchant: 'Typed name' });
  });

  it('does not restore a receipt that the user deletes', async () => {
    const finishRead = await startPendingRead();
    await owner.request(deleteReceiptEndpoint, { params });

    await expect(finishRead()).rejects.toMatchObject({ status: 404 });
    expect(await listReceipts(owner)).toEqual([]);
  });

  it('does not call the model for a second request', async () => {
    const finishRead = await startPendingRead();
    await readReceipt();
    await finishRead();

    expect(aiClient.requests).toHaveLength(1);
  });
});

describe('after 99 reads in one day', () => {
  beforeEach(async () => {
    await readReceipt();
    await server.database.update(rateLimits).set({ usedCount: 99 });
  });

  it('allows exactly one more', async () => {
    await readReceipt();
    await expect(readReceipt()).rejects.toMatchObject({ code: 'receipt_read_limit_reached' });
  });

  it('does not count a read that could not reach the model', async () => {
    aiClient.queueFailure();
    await readReceipt();
    await expect(readReceipt()).resolves.toBeDefined();
  });

  it('counts a read that the model refused', async () => {
    aiClient
      .queueControlledResponse()
      .fail(new AiResponseError('refused', 'message.refusal is set'));
    await readReceipt();
    await expect(readReceipt()).rejects.toMatchObject({ code: 'receipt_read_limit_reached' });
  });

  it('allows reads again on the next UTC day', async () => {
    await readReceipt();
    server.clock.advanceTime(DAY_MS);
    await expect(readReceipt()).resolves.toBeDefined();
  });
});
