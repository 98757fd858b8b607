import type { PublicProfile } from '@wardroom/contracts/common';
import { IconButton, Screen, SearchField } from '@wardroom/design';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useOpenDirectConversation } from '../chat/use-open-direct-conversation';
import { DiscoverResults } from '../discovery/discover/DiscoverResults';
import { useDebouncedSearch, useDiscover } from '../discovery/discover/use-discover';
import { useGetPersonAction } from '../discovery/discover/use-get-person-action';
import { ListControls } from '../discovery/list/ListControls';
import { PersonSheet } from '../discovery/PersonSheet';
import { SendRequestSheet } from '../discovery/SendRequestSheet';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { InviteTeamButton } from '../teams/InviteTeamButton';
import type { ScreenProps } from './routes';

export function DiscoverScreen({ navigation }: ScreenProps<'Discover'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedProfile, setSelectedProfile] = useState<PublicProfile | null>(null);
  const [recipient, setRecipient] = useState<PublicProfile | null>(null);
  const search = useDebouncedSearch(searchText);
  const query = useDiscover(search);
  const getPersonAction = useGetPersonAction(setRecipient, useOpenDirectConversation().mutate);
  // Placeholder data is the previous search's, so it does not show that the directory is empty.
  const isDirectoryEmpty =
    query.data?.length === 0 && !searchText && !search && !query.isPlaceholderData;
  const selectedAction = selectedProfile && getPersonAction(selectedProfile);

  return (
    <Screen>
      <ScreenHeader title={t('discovery.discover.title')}>
        <IconButton
          icon={QrCode}
          label={t('discovery.contactLink.title')}
          onPress={() => navigation.navigate('MyContactLink')}
        />
      </ScreenHeader>
      <ListControls>
        {!isDirectoryEmpty && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('discovery.discover.search')}
            clearLabel={t('common.clearSearch')}
          />
        )}
        {query.data && <StaleDataBanner query={query} />}
      </ListControls>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <DiscoverResults
          query={query}
          search={search}
          isDirectoryEmpty={isDirectoryEmpty}
          getPersonAction={getPersonAction}
          emptyAction={<InviteTeamButton />}
          onSelectPerson={setSelectedProfile}
        />
      </KeyboardAvoidingView>
      <PersonSheet
        profile={selectedProfile}
        subtitle={selectedAction ? undefined : t('discovery.discover.requestPending')}
        items={selectedAction ? [selectedAction] : []}
        onClose={() => setSelectedProfile(null)}
      />
      <SendRequestSheet profile={recipient} onClose={() => setRecipient(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
