import type { UseQueryResult } from '@tanstack/react-query';
import type { ProviderLink } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/api-hooks';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { usePhoneTimeMs } from '../server-time';
import { LinkFailureBanner } from './LinkFailureBanner';

interface StaleComputersBannerProps {
  query: UseQueryResult;
  link: ProviderLink;
  role: TeamRole;
  teamId: string;
}

/** True when the phone cannot reach the server, or the server cannot reach the provider. */
export function useIsStale(query: UseQueryResult, link: ProviderLink | null): boolean {
  return !useIsOnline() || query.isError || link?.status === 'failing';
}

/** Names the failed connection that is nearest to the user, and the age of the data. */
export function StaleComputersBanner({
  query,
  ...linkProps
}: StaleComputersBannerProps): ReactElement {
  const isOnline = useIsOnline();
  const dataUpdatedAt = usePhoneTimeMs(linkProps.link.lastSuccessAt);
  if (isOnline && !query.isError) return <LinkFailureBanner {...linkProps} />;
  return (
    <StaleDataBanner query={{ dataUpdatedAt, isError: query.isError, refetch: query.refetch }} />
  );
}
