import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { findUserByEmail } from '../account/profile';
import { users } from '../account/tables';
import type { ServerContext } from '../context';

export interface SignUpContext extends ServerContext {
  hasPendingInvite: (executor: Executor, email: string, now: Date) => Promise<boolean>;
}

async function canSignUp(
  context: SignUpContext,
  executor: Executor,
  email: string,
): Promise<boolean> {
  const allowlist = context.config.SIGN_UP_ALLOWLIST;
  const domainEntry = email.replace(/^.*@/, '*@');
  if (!allowlist || allowlist.includes(email) || allowlist.includes(domainEntry)) return true;
  return context.hasPendingInvite(executor, email, context.clock.now());
}

/**
 * Resolves to the id of the user with `email`, who is created if missing. Call it only once the
 * address is verified, because a rejection reveals that it has no account.
 */
export async function ensureUser(
  context: SignUpContext,
  executor: Executor,
  email: string,
): Promise<string> {
  if (!(await canSignUp(context, executor, email)) && !(await findUserByEmail(executor, email)))
    throw new AppError('sign_up_restricted', 'email is neither invited nor in SIGN_UP_ALLOWLIST');
  const { id } = await executor
    .insert(users)
    .values({ email, createdAt: context.clock.now() })
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id })
    .then(getFirstRow);
  return id;
}
