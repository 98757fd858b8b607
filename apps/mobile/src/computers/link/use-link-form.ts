import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  computersDifferDetailsSchema,
  linkProviderEndpoint,
  untrustedCertificateDetailsSchema,
  type ProviderKind,
  type ProviderLink,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { hasErrorCode, type ApiError } from '../../api/api-error';
import { refreshQueries } from '../../api/query-client';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/context';
import { useStoredForm } from '../../shell/use-stored-form';
import { computerQueryKeys } from '../query-keys';
import { getErrorLocation, getLinkErrorMessage, type ErrorLocation } from './link-errors';
import {
  createLinkValuesSchema,
  getNewLinkValues,
  storedLinkValuesSchema,
  toLinkInput,
  toLinkValues,
  type LinkValues,
} from './link-values';

/** Testing a link takes several provider requests, each with its own timeout on the server. */
const LINK_TEST_OPTIONS = { timeoutMs: 60_000 };

export interface LinkFormOptions {
  teamId: string;
  kind: ProviderKind;
  links: ProviderLink[];
  /** Undefined for a new link. */
  link?: ProviderLink;
}

type Confirmations = Pick<ProviderLinkInput, 'fingerprint' | 'replaceComputers'>;
type SaveLinkMutation = UseMutationResult<ProviderLink, Error, ProviderLinkInput>;

export interface LinkFormState {
  form: UseFormReturn<LinkValues>;
  mutation: SaveLinkMutation;
  canKeepSecret: boolean;
  serverErrors: Partial<Record<ErrorLocation, string>>;
  /** The certificate that the owner has to confirm before the secret is sent to the provider. */
  untrustedFingerprint: string | null;
  /** Set while the owner has to confirm that other computers replace the link's. */
  replacedCount: number | null;
  clearServerErrors: () => void;
  submitForm: (confirmations?: Confirmations) => void;
}

function isConfirmationRequest(error: Error | null): error is ApiError {
  return hasErrorCode(error, 'provider_certificate_untrusted', 'provider_computers_differ');
}

function useSaveLink(teamId: string, storedLinkId?: string): SaveLinkMutation {
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  // A retry after a lost response edits the link that the first request created.
  const [linkId] = useState(() => storedLinkId ?? generateUuid());
  return useMutation({
    mutationFn: (body: ProviderLinkInput) =>
      api.request(linkProviderEndpoint, { params: { teamId, linkId }, body }, LINK_TEST_OPTIONS),
    async onSuccess({ name, computerCount, isViewOnly }) {
      await refreshQueries(queryClient, computerQueryKeys.all);
      const computers = i18n.t('providers.computerCount', { count: computerCount });
      showToast(
        i18n.t(isViewOnly ? 'providers.form.savedViewOnly' : 'providers.form.saved', {
          name,
          computers,
        }),
      );
    },
  });
}

export function useLinkForm({ teamId, kind, links, link }: LinkFormOptions): LinkFormState {
  const mutation = useSaveLink(teamId, link?.id);
  // Unlike the mutation's error, it stays set while the confirmed request is under way.
  const [confirmationDetails, setConfirmationDetails] = useState<unknown>(null);
  // A retry with a corrected secret does not ask about the same certificate again.
  const confirmedFingerprintsByEndpoint = useRef(new Map<string, string>());
  const canKeepSecret = link !== undefined && !link.isSecretDestroyed;
  const form = useForm({
    resolver: zodResolver(createLinkValuesSchema(kind, canKeepSecret)),
    defaultValues: link ? toLinkValues(link) : getNewLinkValues(kind, links),
    // A field that the owner has not edited follows another device's change.
    values: link && toLinkValues(link),
    resetOptions: { keepDirtyValues: true },
  });
  useStoredForm(form, `link:${teamId}:${link?.id ?? kind}`, storedLinkValuesSchema, {
    storesOnlyChanges: true,
  });

  function showOutcome(error: Error | null, input: ProviderLinkInput): void {
    if (isConfirmationRequest(error)) return setConfirmationDetails(error.details);
    setConfirmationDetails(null);
    const location = error && getErrorLocation(error, input);
    // Focus scrolls the field and its error into view.
    if (location && location !== 'form') form.setFocus(location);
  }

  function saveLink(
    values: LinkValues,
    { fingerprint, replaceComputers }: Confirmations = {},
  ): void {
    // The keyboard's return key stays enabled during a request.
    if (mutation.isPending) return;
    const fingerprints = confirmedFingerprintsByEndpoint.current;
    if (fingerprint) fingerprints.set(values.endpoint, fingerprint);
    const input = {
      ...toLinkInput(kind, values),
      fingerprint: fingerprints.get(values.endpoint),
      replaceComputers,
    };
    mutation.mutate(input, { onSettled: (_link, error) => showOutcome(error, input) });
  }

  const { error, variables } = mutation;
  const hasFailed = error && variables && !isConfirmationRequest(error);
  return {
    form,
    mutation,
    canKeepSecret,
    serverErrors: hasFailed
      ? { [getErrorLocation(error, variables)]: getLinkErrorMessage(error, variables) }
      : {},
    untrustedFingerprint:
      untrustedCertificateDetailsSchema.safeParse(confirmationDetails).data?.fingerprint ?? null,
    replacedCount:
      computersDifferDetailsSchema.safeParse(confirmationDetails).data?.replacedCount ?? null,
    clearServerErrors() {
      setConfirmationDetails(null);
      if (error) mutation.reset();
    },
    submitForm: confirmations =>
      void form.handleSubmit(values => saveLink(values, confirmations))(),
  };
}
