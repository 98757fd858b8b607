import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  linkProviderEndpoint,
  removeProviderLinkEndpoint,
  trustCertificateEndpoint,
  listComputersEndpoint,
  providerEndpointSchema,
  providerSecretSchema,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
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

export const linkFormSchema = z.object({
  endpoint: providerEndpointSchema,
  token: providerSecretSchema,
  fingerprint: z.string().optional(),
});
export type LinkFormValues = z.infer<typeof linkFormSchema>;

/** Selects the team's first link, or a new one. */
async function getLinkParams(
  api: ApiClient,
  teamId: string,
): Promise<{ teamId: string; linkId: string }> {
  const { links } = await api.request(listComputersEndpoint, { params: { teamId }, query: {} });
  return { teamId, linkId: links[0]?.id ?? teamId };
}

export function useLinkProvider(teamId: string): LinkMutation<LinkFormValues> {
  return useLinkMutation('linked', async (api, values) => {
    const kind = values.token.includes('!') ? 'proxmox' : 'wardroom';
    return api.request(
      linkProviderEndpoint,
      { params: await getLinkParams(api, teamId), body: { ...values, kind, name: kind } },
      LINK_TEST_OPTIONS,
    );
  });
}

export function useTrustCertificate(teamId: string): LinkMutation<string> {
  return useLinkMutation('trusted', async (api, fingerprint) =>
    api.request(
      trustCertificateEndpoint,
      { params: await getLinkParams(api, teamId), body: { fingerprint } },
      LINK_TEST_OPTIONS,
    ),
  );
}

export function useRemoveProviderLink(teamId: string): LinkMutation<void> {
  return useLinkMutation('removed', async api =>
    api.request(removeProviderLinkEndpoint, { params: await getLinkParams(api, teamId) }),
  );
}
