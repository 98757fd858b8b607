import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { listBlockedUsersEndpoint } from '@wardroom/contracts/discovery';
import { useMemo } from 'react';
import { z } from 'zod';
import type { Preference } from '../database/preferences';
import { usePreference } from '../database/use-preference';
import { useServices } from '../services/context';
import { discoveryQueryKeys } from './query-keys';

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
