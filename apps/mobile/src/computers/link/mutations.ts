import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  linkProviderEndpoint,
  removeProviderLinkEndpoint,
  trustCertificateEndpoint,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../api/api-client';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';

export type LinkMutation<Input> = UseMutationResult<unknown, Error, Input>;

/** Testing a link takes several provider requests, each with its own timeout on the server. */
const LINK_TEST_OPTIONS = { timeoutMs: 45_000 };

function useLinkMutation<Input>(
  outcome: 'linked' | 'trusted' | 'removed',
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
): LinkMutation<Input> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    async onSuccess() {
      await refreshQueries(queryClient, computerQueryKeys.all);
      showToast(t(`computers.link.outcomes.${outcome}`));
    },
  });
}

export function useLinkProvider(teamId: string): LinkMutation<ProviderLinkInput> {
  return useLinkMutation('linked', (api, body) =>
    api.request(linkProviderEndpoint, { params: { teamId }, body }, LINK_TEST_OPTIONS),
  );
}

export function useTrustCertificate(teamId: string): LinkMutation<string> {
  return useLinkMutation('trusted', (api, fingerprint) =>
    api.request(
      trustCertificateEndpoint,
      { params: { teamId }, body: { fingerprint } },
      LINK_TEST_OPTIONS,
    ),
  );
}

export function useRemoveProviderLink(teamId: string): LinkMutation<void> {
  return useLinkMutation('removed', api =>
    api.request(removeProviderLinkEndpoint, { params: { teamId } }),
  );
}
