import { SIGN_IN_LOCK_DURATION_MS } from '@wardroom/contracts/auth';
import { decodeEmail, MINUTE_MS } from '@wardroom/contracts/common';
import type { ErrorCode } from '@wardroom/contracts/errors';
import { html } from 'hono/html';
import type { AppError } from '../../../infrastructure/app-error';
import type { Markup, Page } from '../../../infrastructure/http/page';

export const DELETION_PAGE_PATH = '/delete-account';

export interface CodeFormFields {
  email: string;
  idempotencyKey: string;
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'Enter an e-mail address, such as you@example.com.',
  invalid_code: 'That code is wrong or has expired.',
  sign_in_locked: `Too many wrong codes. Try again in ${SIGN_IN_LOCK_DURATION_MS / MINUTE_MS} minutes.`,
  rate_limited: 'That’s too many tries for now. Wait a little and try again.',
  mail_rejected: 'That address can’t receive e-mail. Check its spelling.',
  account_suspended: 'This account is suspended. Contact support to have it deleted.',
};

function renderError({ code }: AppError): Markup {
  return html`<p role="alert">
    ${ERROR_MESSAGES[code] ?? 'That didn’t work. Try again in a moment.'}
  </p>`;
}

export function renderEmailForm(email = '', error?: AppError): Page {
  return {
    status: error?.status,
    heading: 'Delete your Wardroom account',
    content: html`
      <p>
        Enter the address that you sign in with. We’ll send you a code to confirm that it’s yours.
      </p>
      <form method="post">
        <label for="email">E-mail</label>
        <input
          id="email"
          name="email"
          value="${email}"
          inputmode="email"
          autocomplete="email"
          autocapitalize="none"
          required
        />
        ${error && renderError(error)}
        <button>Send code</button>
      </form>
      <small>To keep a copy of your data, first choose Export my data in the app’s Settings.</small>
    `,
  };
}

export function renderCodeForm({ email, idempotencyKey }: CodeFormFields, error?: AppError): Page {
  return {
    status: error?.status,
    heading: 'Delete your account?',
    content: html`
      <p>We sent a code to <strong>${decodeEmail(email)}</strong>.</p>
      <p>
        You’ll be signed out everywhere and your messages will disappear for everyone. Teams that
        you own pass to another member, or are deleted if there’s none. This can’t be undone.
      </p>
      <form method="post">
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="idempotencyKey" value="${idempotencyKey}" />
        <label for="code">Six-digit code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          autofocus
          required
        />
        ${error && renderError(error)}
        <button class="danger">Delete my account</button>
      </form>
      <a class="secondary" href="${DELETION_PAGE_PATH}">Start again</a>
    `,
  };
}

export const ACCOUNT_DELETED_PAGE: Page = {
  heading: 'Your account is deleted',
  content: html`
    <p>Your messages, attachments and receipts will be erased within 30 days.</p>
    <small>A security log, which holds no name, messages or files, is kept.</small>
  `,
};

export const NO_ACCOUNT_PAGE: Page = {
  heading: 'There’s nothing left to delete',
  content: html`<p>This address has no Wardroom account. If it had one, that’s been deleted.</p>`,
};
