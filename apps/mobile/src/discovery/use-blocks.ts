import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import {
  blockUserEndpoint,
  listBlockedUsersEndpoint,
  unblockUserEndpoint,
} from '@wardroom/contracts/discovery';
import { useShowToast } from '@wardroom/design';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { refreshQueries } from '../api/query-client';
import type { Preference } from '../database/preferences';
import { useServices } from '../services/context';
import { usePreference } from '../services/use-preference';
import { useShowError } from '../shell/use-show-error';
import { discoveryQueryKeys, useRefreshRelationships } from './use-relationships';

const CHANGE_ENDPOINTS = { block: blockUserEndpoint, unblock: unblockUserEndpoint };

/** Keeps blocked users' messages collapsed after a cold start without a network. */
const blockedUserIdsPreference: Preference<string[]> = {
  key: 'blockedUserIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function useBlockedUsers(): UseQueryResult<PublicProfile[]> {
  const { api } = useServices();
  const [, storeBlockedUserIds] = usePreference(blockedUserIdsPreference);
  return useQuery({
    queryKey: discoveryQueryKeys.blockedUsers,
    async queryFn() {
      const blockedUsers = await api.request(listBlockedUsersEndpoint);
      storeBlockedUserIds(blockedUsers.map(user => user.id));
      return blockedUsers;
    },
  });
}

export function useBlockedUserIds(): ReadonlySet<string> {
  const blockedUsers = useBlockedUsers().data;
  const [storedIds] = usePreference(blockedUserIdsPreference);
  return useMemo(
    () => new Set(blockedUsers?.map(user => user.id) ?? storedIds),
    [blockedUsers, storedIds],
  );
}

function useChangeBlock(
  change: keyof typeof CHANGE_ENDPOINTS,
  onError?: (error: Error) => void,
): UseMutationResult<void, Error, PublicProfile> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const refreshRelationships = useRefreshRelationships();
  return useMutation({
    async mutationFn({ id: userId, displayName: name }: PublicProfile) {
      await api.request(CHANGE_ENDPOINTS[change], { params: { userId } });
      void refreshQueries(queryClient, discoveryQueryKeys.searches);
      await refreshRelationships();
      showToast(t(`discovery.${change}.done`, { name }));
    },
    onError,
  });
}

export function useBlockUser(): UseMutationResult<void, Error, PublicProfile> {
  return useChangeBlock('block');
}

/** Shows its own failure. */
export function useUnblockUser(): UseMutationResult<void, Error, PublicProfile> {
  return useChangeBlock('unblock', useShowError());
}
