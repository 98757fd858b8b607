import { randomUUID } from 'node:crypto';
import { defineEndpoint, emailSchema, normalizeDigits } from '@wardroom/contracts/common';
import { AppError } from '../../../infrastructure/app-error';
import { createPageRoute, type Page } from '../../../infrastructure/http/page';
import { validateInput } from '../../../infrastructure/http/validation';
import { deleteAccount } from '../../account/deletion';
import { findUserByEmail } from '../../account/profile';
import type { ServerContext } from '../../context';
import type { DomainModule, UserDataHandler } from '../../domain-module';
import { sendCode, verifyCode } from '../code-sign-in';
import {
  ACCOUNT_DELETED_PAGE,
  DELETION_PAGE_PATH,
  NO_ACCOUNT_PAGE,
  renderCodeForm,
  renderEmailForm,
  type CodeFormFields,
} from './pages';

interface DeletionRequest extends CodeFormFields {
  /** Null in the first step, which sends the code. */
  code: string | null;
  clientAddress: string;
}

const getDeletionPageEndpoint = defineEndpoint({
  method: 'get',
  path: DELETION_PAGE_PATH,
  summary: 'Get the web page that deletes an account without the app',
  isPublic: true,
});

const submitDeletionFormEndpoint = defineEndpoint({
  ...getDeletionPageEndpoint,
  method: 'post',
  summary:
    "Submit that page's form: `email` sends a code, and `email` with `code` deletes the account",
});

async function submitForm(
  context: ServerContext,
  handlers: UserDataHandler[],
  request: DeletionRequest,
): Promise<Page> {
  const email = validateInput(emailSchema, request.email, 'email');
  const codeRequest = { ...request, email, purpose: 'deletion-code' } as const;
  if (request.code === null) {
    await sendCode(context, codeRequest);
    return renderCodeForm(codeRequest);
  }

  await verifyCode(context, {
    ...codeRequest,
    code: normalizeDigits(request.code).replace(/\D/g, ''),
  });
  const user = await findUserByEmail(context.database, email);
  if (!user) return NO_ACCOUNT_PAGE;
  // Deletion frees the address, and would end the suspension.
  if (user.suspendedAt) throw new AppError('account_suspended', `user ${user.id} is suspended`);
  await deleteAccount(context, handlers, { userId: user.id, actorId: user.id });
  return ACCOUNT_DELETED_PAGE;
}

function renderFailure(request: DeletionRequest, error: unknown): Page {
  if (!(error instanceof AppError)) throw error;
  // The other request of a double click has deleted the account.
  if (error.code === 'not_found') return ACCOUNT_DELETED_PAGE;
  return request.code === null
    ? renderEmailForm(request.email, error)
    : renderCodeForm(request, error);
}

export function createDeletionPageModule(
  context: ServerContext,
  handlers: UserDataHandler[],
): DomainModule {
  return {
    routes: [
      createPageRoute(getDeletionPageEndpoint, () => renderEmailForm()),
      createPageRoute(submitDeletionFormEndpoint, ({ form, clientAddress }) => {
        const request = {
          email: form.get('email') ?? '',
          code: form.get('code'),
          idempotencyKey: form.get('idempotencyKey') ?? randomUUID(),
          clientAddress,
        };
        return submitForm(context, handlers, request).catch((error: unknown) =>
          renderFailure(request, error),
        );
      }),
    ],
  };
}
