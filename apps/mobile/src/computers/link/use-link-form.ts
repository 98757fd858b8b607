import { zodResolver } from '@hookform/resolvers/zod';
import { untrustedCertificateDetailsSchema } from '@wardroom/contracts/computers';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { ApiError, hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';
import { linkFormSchema, useLinkProvider, type LinkFormValues } from './mutations';

type ErrorLocation = 'endpoint' | 'token' | 'form';

export interface LinkFormState {
  form: UseFormReturn<LinkFormValues>;
  serverErrors: Partial<Record<ErrorLocation, string>>;
  isSubmitting: boolean;
  isLinked: boolean;
  /** The certificate that the owner has to confirm before the token is sent to the provider. */
  untrustedFingerprint: string | null;
  clearServerErrors: () => void;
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

export function useLinkForm(teamId: string, currentEndpoint: string): LinkFormState {
  const { mutate, reset, error, isPending, isSuccess } = useLinkProvider(teamId);
  const [untrustedFingerprint, setUntrustedFingerprint] = useState<string | null>(null);
  // A retry with a corrected token does not ask about the same certificate again.
  const confirmedFingerprintsByEndpoint = useRef(new Map<string, string>());
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { endpoint: currentEndpoint, token: '' },
  });

  function showOutcome(failure: Error | null): void {
    const fingerprint = getUntrustedFingerprint(failure);
    setUntrustedFingerprint(fingerprint);
    if (!failure || fingerprint) return;
    const location = getErrorLocation(failure);
    // Focus scrolls the field and its error into view.
    if (location !== 'form') form.setFocus(location);
  }

  function linkProvider({ endpoint, token, fingerprint }: LinkFormValues): void {
    // The keyboard's return key stays enabled during a request.
    if (isPending) return;
    const fingerprints = confirmedFingerprintsByEndpoint.current;
    if (fingerprint) fingerprints.set(endpoint, fingerprint);
    mutate(
      { endpoint, token, fingerprint: fingerprints.get(endpoint) },
      { onSettled: (_link, failure) => showOutcome(failure) },
    );
  }

  return {
    form,
    serverErrors: error ? { [getErrorLocation(error)]: getErrorMessage(error) } : {},
    isSubmitting: isPending,
    isLinked: isSuccess,
    untrustedFingerprint,
    clearServerErrors() {
      if (error) reset();
    },
    dismissCertificate: () => setUntrustedFingerprint(null),
    submitForm: fingerprint =>
      void form.handleSubmit(input => linkProvider({ ...input, fingerprint }))(),
  };
}
