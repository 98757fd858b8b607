import {
  canManageProviderLink,
  LINKS_PER_TEAM_MAX_COUNT,
  providerKindSchema,
} from '@wardroom/contracts/computers';
import { FooterNote, ListGroup, Screen, ScreenBody } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, ProviderKindRow } from '../computers/link/ProviderRows';
import { useComputerList } from '../computers/use-computer-list';
import { PullToRefresh } from '../shell/PullToRefresh';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { useTeamName } from '../teams/use-teams';
import type { ScreenProps } from './routes';

export function ProviderAccountsScreen({
  route,
  navigation,
}: ScreenProps<'ProviderAccounts'>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const teamName = useTeamName(teamId);
  const query = useComputerList(teamId);
  const { links = [], role = 'member' } = query.data ?? {};
  const isOwner = canManageProviderLink(role);
  const restriction = isOwner
    ? t('providers.limitReached', { count: LINKS_PER_TEAM_MAX_COUNT })
    : t('providers.ownerOnly');

  return (
    <Screen>
      <ScreenHeader title={t('providers.title')} subtitle={teamName} />
      {query.data ? (
        <ScreenBody refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
          <StaleDataBanner query={query} />
          {links.length > 0 && (
            <ListGroup title={t('providers.linked')}>
              {links.map(link => (
                <LinkRow
                  key={link.id}
                  link={link}
                  onPress={
                    isOwner
                      ? () => navigation.navigate('LinkProvider', { teamId, linkId: link.id })
                      : undefined
                  }
                />
              ))}
            </ListGroup>
          )}
          {isOwner && links.length < LINKS_PER_TEAM_MAX_COUNT ? (
            <ListGroup title={t('providers.add')}>
              {providerKindSchema.options.map(kind => (
                <ProviderKindRow
                  key={kind}
                  kind={kind}
                  onPress={() => navigation.navigate('LinkProvider', { teamId, kind })}
                />
              ))}
            </ListGroup>
          ) : (
            <FooterNote hint={restriction} />
          )}
        </ScreenBody>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
