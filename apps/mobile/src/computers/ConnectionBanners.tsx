import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { canManageProviderLink, type ProviderLink } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { Banner, TextButton } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLastSeen } from '../i18n/format-time';
import { useIsOnline } from '../services/api-hooks';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { getListedAtMs } from './DataAge';
import { getLinkFailure } from './link/link-errors';
import { useClockOffsetMs, useServerNow } from './server-time';

interface ConnectionBannersProps {
  query: UseQueryResult;
  links: ProviderLink[];
  role: TeamRole;
  teamId: string;
}

interface LinkFailureBannerProps extends Pick<ConnectionBannersProps, 'role' | 'teamId'> {
  link: ProviderLink;
}

/** True when the phone cannot reach the server. */
export function useIsDisconnected(query: UseQueryResult): boolean {
  return !useIsOnline() || query.isError;
}

/** One banner while the phone is disconnected, and otherwise one for each failing link. */
export function ConnectionBanners({
  query,
  links,
  ...teamProps
}: ConnectionBannersProps): ReactNode {
  const dataUpdatedAt = getListedAtMs(links) - useClockOffsetMs();
  const { isError, refetch } = query;
  if (useIsDisconnected(query))
    return <StaleDataBanner query={{ dataUpdatedAt, isError, refetch }} />;
  return links
    .filter(({ status }) => status === 'failing')
    .map(link => <LinkFailureBanner key={link.id} link={link} {...teamProps} />);
}

function LinkFailureBanner({ link, role, teamId }: LinkFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastSeen = formatLastSeen(Date.parse(link.lastSuccessAt), useServerNow(MINUTE_MS));
  const reason = getLinkFailure(link) ?? 'unreachable';
  const needsOwner = reason !== 'unreachable';
  const canFix = needsOwner && canManageProviderLink(role);

  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={t(`computers.linkFailures.${reason}`, { name: link.name })}
      message={
        canFix
          ? lastSeen
          : t(needsOwner ? 'computers.askOwner' : 'computers.retrying', { lastSeen })
      }
      trailing={
        canFix && (
          <TextButton
            tone="danger"
            label={t('computers.fixLink')}
            onPress={() => navigation.navigate('LinkProvider', { teamId, linkId: link.id })}
          />
        )
      }
    />
  );
}
