import { inspect } from 'node:util';
import { emailSchema, idSchema } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { deleteAccount } from '../../domains/account/deletion';
import { users, type UserRow } from '../../domains/account/tables';
import { restoreUser, suspendUser } from '../../domains/auth/suspension';
import { ConfigError } from '../../infrastructure/config/config';
import type { Executor } from '../../infrastructure/database/connection';
import type { Instance } from '../../instance';

const CONFIRMATION_FLAG = '--yes';

/** Quotes a user's text on one line, and escapes the control characters that a terminal would run. */
export function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity, maxStringLength: null });
}

export function formatUser({ id, email, displayName, suspendedAt }: UserRow): string {
  return `${email} ${quoteText(displayName)} (${id}${suspendedAt ? ', suspended' : ''})`;
}

export async function resolveUser(
  executor: Executor,
  commandArguments: string[],
): Promise<UserRow> {
  const [emailOrId] = commandArguments;
  if (!emailOrId || commandArguments.length > 1)
    throw new ConfigError(
      `Expected one e-mail address or user id, received ${commandArguments.length} arguments`,
    );
  const condition = idSchema.safeParse(emailOrId).success
    ? eq(users.id, emailOrId)
    : eq(users.email, emailSchema.catch(emailOrId).parse(emailOrId));
  const [user] = await executor.select().from(users).where(condition);
  if (!user || user.deletedAt)
    throw new ConfigError(`No account has the e-mail address or id ${emailOrId}`);
  return user;
}

export async function runSuspendCommand(
  { context }: Instance,
  commandArguments: string[],
): Promise<string> {
  const { id, email } = await resolveUser(context.database, commandArguments);
  await suspendUser(context, id);
  return `${email} is suspended and signed out everywhere.`;
}

export async function runRestoreCommand(
  { context }: Instance,
  commandArguments: string[],
): Promise<string> {
  const { id, email, suspendedAt } = await resolveUser(context.database, commandArguments);
  if (!suspendedAt) return `${email} is not suspended.`;
  await restoreUser(context, id);
  return `${email} can sign in again.`;
}

export async function runDeleteCommand(
  { context, modules }: Instance,
  commandArguments: string[],
): Promise<string> {
  const user = await resolveUser(
    context.database,
    commandArguments.filter(argument => argument !== CONFIRMATION_FLAG),
  );
  if (!commandArguments.includes(CONFIRMATION_FLAG))
    throw new ConfigError(
      `This deletes ${formatUser(user)} permanently. Add ${CONFIRMATION_FLAG} to confirm.`,
    );
  const handlers = modules.flatMap(module => module.userData ?? []);
  await deleteAccount(context, handlers, { userId: user.id, actorId: null });
  return `${user.email} is deleted. The running server purges the account's rows and files.`;
}
