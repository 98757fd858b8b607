import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getUsageEndpoint,
  type Computer,
  type ComputerUsage,
  type UsageReport,
} from '@wardroom/contracts/computers';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';

/** By default the whole team's usage in the current month. */
export function useUsageReport(
  teamId: string,
  query: { month?: string; computerId?: string },
): UseQueryResult<UsageReport> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...computerQueryKeys.usage, teamId, query],
    queryFn: () => api.request(getUsageEndpoint, { params: { teamId }, query }),
    enabled: useIsFocused(),
  });
}

/** The current month's usage and price. Undefined until it has loaded. */
export function useComputerUsage({ id, teamId }: Computer): ComputerUsage | undefined {
  return useUsageReport(teamId, { computerId: id }).data?.computers.find(usage => usage.id === id);
}
