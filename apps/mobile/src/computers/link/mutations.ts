import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  linkProviderEndpoint,
  removeProviderLinkEndpoint,
  trustCertificateEndpoint,
  type ProviderLink,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../cache';

/** Testing a link takes several provider requests, each with its own timeout on the server. */
const LINK_TEST_OPTIONS = { timeoutMs: 45_000 };

function useLinkMutation<Input, Result>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: computerQueryKeys.all }),
  });
}

export function useLinkProvider(
  teamId: string,
): UseMutationResult<ProviderLink, Error, ProviderLinkInput> {
  const { api } = useServices();
  return useLinkMutation(body =>
    api.request(linkProviderEndpoint, { params: { teamId }, body }, LINK_TEST_OPTIONS),
  );
}

export function useTrustCertificate(
  teamId: string,
): UseMutationResult<ProviderLink, Error, string> {
  const { api } = useServices();
  return useLinkMutation(fingerprint =>
    api.request(
      trustCertificateEndpoint,
      { params: { teamId }, body: { fingerprint } },
      LINK_TEST_OPTIONS,
    ),
  );
}

export function useRemoveProviderLink(teamId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { api } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  return useLinkMutation(async () => {
    await api.request(removeProviderLinkEndpoint, { params: { teamId } });
    showToast(t('computers.link.remove.done'));
    navigation.goBack();
  });
}
