import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getComputerEndpoint, type ComputerDetail } from '@wardroom/contracts/computers';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import type { Services } from '../../services/services';
import { computerQueryKeys } from '../query-keys';
import { useComputer, type ComputerAccess } from '../use-computer';
import { getCachedComputers, mergeComputer } from '../use-computer-list';

/** What the detail response adds to the team's list. */
export type DetailFields = Omit<ComputerDetail, keyof ComputerAccess | 'activity'> & {
  teamId: string;
};

export interface ComputerDetailState {
  access: ComputerAccess | undefined;
  detail: DetailFields | undefined;
  /** The computer does not exist, or the user may not see it. */
  isRemoved: boolean;
  /** The query whose failure or loading state the screen shows. */
  query: UseQueryResult;
}

async function fetchDetail(
  { api, queryClient }: Services,
  computerId: string,
): Promise<DetailFields | null> {
  try {
    const { computer, ...fields } = await api.request(getComputerEndpoint, {
      params: { computerId },
      query: {},
    });
    mergeComputer(queryClient, computer);
    return { ...fields, teamId: computer.teamId };
  } catch (error) {
    // A deep link can carry a malformed id.
    if (hasErrorCode(error, 'not_found', 'invalid_request')) return null;
    throw error;
  }
}

/** A computer in a cached list is available at once, also offline. */
export function useComputerDetail(computerId: string): ComputerDetailState {
  const services = useServices();
  const detailQuery = useQuery({
    queryKey: computerQueryKeys.getDetailKey(computerId),
    queryFn: () => fetchDetail(services, computerId),
    enabled: useIsFocused(),
  });
  const isRemoved = detailQuery.data === null;
  const detail = detailQuery.data ?? undefined;
  const { teamId } =
    detail ?? getCachedComputers(services.queryClient).find(({ id }) => id === computerId) ?? {};
  const { access, listQuery } = useComputer(teamId, isRemoved ? undefined : computerId);
  return { access, detail, isRemoved, query: listQuery.isError ? listQuery : detailQuery };
}
