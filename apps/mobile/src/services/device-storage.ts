import type { Database } from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import { z } from 'zod';
import { readPreference, writePreference, type Preference } from '../database/preferences';

const codeRequestSchema = z.object({
  email: z.string(),
  sentAtMs: z.number(),
  idempotencyKey: z.string(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const deviceStateSchema = z.object({
  /** The address that was typed and the code that was sent last, until a sign-in succeeds. */
  emailDraft: z.string().default(''),
  codeRequest: codeRequestSchema.nullable().default(null),
  /** The path of an invite or contact link that the app has not shown yet. */
  inviteLinkPath: z.string().nullable(),
  /** Hashes of the refresh tokens whose sign-out has not reached the server yet. */
  unrevokedTokenHashes: z.array(z.string()),
});
type DeviceState = z.infer<typeof deviceStateSchema>;

const DEVICE_STATE: Preference<DeviceState> = {
  key: 'deviceState',
  schema: deviceStateSchema,
  defaultValue: {
    emailDraft: '',
    codeRequest: null,
    inviteLinkPath: null,
    unrevokedTokenHashes: [],
  },
};

/** Holds the only stored values that outlive sign-in and sign-out. */
export interface DeviceStorage {
  readState: () => Promise<DeviceState>;
  updateState: (getChanges: (state: DeviceState) => Partial<DeviceState>) => Promise<void>;
  /** Erases everything else in the database. */
  resetDatabase: () => Promise<void>;
}

export function createDeviceStorage(database: Database): DeviceStorage {
  // The database rejects every call during a reset.
  const enqueueTask = pLimit(1);
  const readState = (): Promise<DeviceState> => readPreference(database, DEVICE_STATE);
  return {
    readState: () => enqueueTask(readState),
    updateState: getChanges =>
      enqueueTask(async () => {
        const state = await readState();
        await writePreference(database, DEVICE_STATE, { ...state, ...getChanges(state) });
      }),
    resetDatabase: () =>
      enqueueTask(async () => {
        const state = await readState();
        await database.write(() => database.unsafeResetDatabase());
        await writePreference(database, DEVICE_STATE, state);
      }),
  };
}
