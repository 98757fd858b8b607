import type { PublicProfile } from '@wardroom/contracts/common';
import type { ChatRequestLists } from '@wardroom/contracts/discovery';
import { IconButton, Screen, SegmentedControl } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDirectConversation } from '../chat/use-open-direct-conversation';
import { ListControls } from '../discovery/list/ListControls';
import { PersonSheet } from '../discovery/PersonSheet';
import { RequestList } from '../discovery/requests/RequestList';
import { useRequests } from '../discovery/use-relationships';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import type { ScreenProps } from './routes';

const DIRECTIONS = ['incoming', 'outgoing'] as const;

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>): ReactElement {
  const { t } = useTranslation();
  const query = useRequests();
  const { mutate: openConversation } = useOpenDirectConversation();
  const [direction, setDirection] = useState<keyof ChatRequestLists>('incoming');
  const [selectedProfile, setSelectedProfile] = useState<PublicProfile | null>(null);
  const options = DIRECTIONS.map(value => {
    const title = t(`discovery.requests.${value}.tab`);
    const requestCount = query.data?.[value].length ?? 0;
    const titleWithCount = t('discovery.requests.tabWithCount', { title, requestCount });
    return { value, label: requestCount > 0 ? titleWithCount : title };
  });

  return (
    <Screen>
      <ScreenHeader title={t('discovery.requests.title')}>
        <IconButton
          icon={Compass}
          label={t('discovery.discover.title')}
          onPress={() => navigation.navigate('Discover')}
        />
      </ScreenHeader>
      <ListControls>
        <SegmentedControl options={options} value={direction} onChange={setDirection} />
        {query.data && <StaleDataBanner query={query} />}
      </ListControls>
      <RequestList
        direction={direction}
        onSelectPerson={setSelectedProfile}
        onAccepted={openConversation}
      />
      <PersonSheet profile={selectedProfile} onClose={() => setSelectedProfile(null)} />
    </Screen>
  );
}
