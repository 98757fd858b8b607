import type { PublicProfile } from '@wardroom/contracts/common';
import { EmptyState, Screen } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListControls } from '../discovery/list/ListControls';
import { PeopleList } from '../discovery/list/PeopleList';
import { PersonRow } from '../discovery/list/PersonRow';
import { RowButton } from '../discovery/list/RowButton';
import { PersonSheet } from '../discovery/PersonSheet';
import { useBlockedUsers, useUnblockUser } from '../discovery/use-blocks';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const { mutate: unblockUser } = useUnblockUser();
  const [selectedProfile, setSelectedProfile] = useState<PublicProfile | null>(null);

  function renderContent(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon={Ban}
          title={t('discovery.blockedPeople.empty.title')}
          message={t('discovery.blockedPeople.empty.message')}
        />
      );
    }
    return (
      <PeopleList
        data={query.data}
        renderItem={({ item: profile }) => (
          <PersonRow profile={profile} onPress={() => setSelectedProfile(profile)}>
            <RowButton
              label={t('discovery.unblock.action')}
              accessibilityLabel={t('discovery.unblock.label', { name: profile.displayName })}
              tone="muted"
              onPress={() => unblockUser(profile)}
            />
          </PersonRow>
        )}
        footnote={t('discovery.blockedPeople.footnote')}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('discovery.blockedPeople.title')} />
      <ListControls>{query.data && <StaleDataBanner query={query} />}</ListControls>
      {renderContent()}
      <PersonSheet profile={selectedProfile} onClose={() => setSelectedProfile(null)} />
    </Screen>
  );
}
