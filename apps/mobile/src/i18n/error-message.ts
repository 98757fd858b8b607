import { ApiError, isOutcomeUnknown } from '../api/api-error';
import { i18n } from './i18n';

/** The one mapping from a failure to the user's words. A string can interpolate the error's `details`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.internal_error');
  if (isOutcomeUnknown(error)) return i18n.t('common.unconfirmed');
  const details = Object.entries(error.details).map(
    ([name, value]) => [name, Array.isArray(value) ? value.join(', ') : value] as const,
  );
  return i18n.t(`errors.${error.code}`, { replace: Object.fromEntries(details) });
}

/** For a query's or a mutation's `error`, which is null until it fails. */
export function getOptionalErrorMessage(error: Error | null): string | undefined {
  return error ? getErrorMessage(error) : undefined;
}
