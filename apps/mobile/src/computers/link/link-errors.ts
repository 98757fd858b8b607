import type {
  LinkFailureReason,
  ProviderLink,
  ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';
import { i18n } from '../../i18n/i18n';
import { getSecretKind } from './link-values';

export type ErrorLocation = 'endpoint' | 'secret' | 'form';

export function getLinkFailure(link: ProviderLink): LinkFailureReason | 'secret_destroyed' | null {
  return link.isSecretDestroyed ? 'secret_destroyed' : link.failureReason;
}

export function getErrorLocation(error: Error, { endpoint }: ProviderLinkInput): ErrorLocation {
  if (
    hasErrorCode(
      error,
      'provider_token_rejected',
      'provider_privileges_missing',
      'provider_secret_required',
    )
  )
    return 'secret';
  const isEndpointError = hasErrorCode(
    error,
    'provider_endpoint_invalid',
    'provider_address_not_allowed',
    'provider_unreachable',
    'provider_response_invalid',
  );
  return isEndpointError && endpoint ? 'endpoint' : 'form';
}

export function getLinkErrorMessage(error: Error, { kind, endpoint }: ProviderLinkInput): string {
  if (hasErrorCode(error, 'provider_secret_required'))
    return i18n.t(`providers.form.${getSecretKind(kind)}.requiredAgain`);
  if (hasErrorCode(error, 'provider_token_rejected') && kind === 'ec2')
    return i18n.t('providers.form.accessKey.rejected');
  if (hasErrorCode(error, 'provider_unreachable') && !endpoint)
    return i18n.t(
      kind === 'ec2' ? 'providers.form.regionUnreachable' : 'providers.form.cloudUnreachable',
    );
  return getErrorMessage(error);
}
