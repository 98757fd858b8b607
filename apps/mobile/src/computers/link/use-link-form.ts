import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  providerLinkInputSchema,
  untrustedCertificateDetailsSchema,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';
import { useLinkProvider } from './mutations';

type ErrorLocation = 'endpoint' | 'token' | 'form';

interface LinkForm {
  form: UseFormReturn<ProviderLinkInput>;
  serverErrors: Partial<Record<ErrorLocation, string>>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The certificate that the owner has to confirm before the token is sent to the provider. */
  untrustedFingerprint: string | null;
  dismissCertificate: () => void;
  submitForm: (fingerprint?: string) => void;
}

function getErrorLocation(error: Error): ErrorLocation {
  if (hasErrorCode(error, 'provider_token_rejected', 'provider_privileges_missing')) return 'token';
  return error instanceof ApiError && error.code.startsWith('provider_') ? 'endpoint' : 'form';
}

function getUntrustedFingerprint(error: Error | null): string | null {
  if (!(error instanceof ApiError)) return null;
  return untrustedCertificateDetailsSchema.safeParse(error.details).data?.fingerprint ?? null;
}

export function useLinkForm(teamId: string, currentEndpoint: string): LinkForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { mutate, error, isPending, isSuccess } = useLinkProvider(teamId);
  const [untrustedFingerprint, setUntrustedFingerprint] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(providerLinkInputSchema),
    defaultValues: { endpoint: currentEndpoint, token: '' },
  });

  useEffect(() => {
    if (!isSuccess) return;
    showToast(t('computers.link.linked'));
    navigation.goBack();
  }, [isSuccess, navigation, showToast, t]);

  function linkProvider(input: ProviderLinkInput): void {
    mutate(input, {
      onSettled: (_link, failure) => setUntrustedFingerprint(getUntrustedFingerprint(failure)),
    });
  }

  return {
    form,
    serverErrors: error ? { [getErrorLocation(error)]: getErrorMessage(error) } : {},
    isSubmitting: isPending,
    hasUnsavedChanges: form.formState.isDirty && !isSuccess,
    untrustedFingerprint,
    dismissCertificate: () => setUntrustedFingerprint(null),
    submitForm: fingerprint =>
      void form.handleSubmit(input => linkProvider({ ...input, fingerprint }))(),
  };
}
