import { useNavigation } from '@react-navigation/native';
import { Button } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function DiscoverPeopleButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={Compass}
      label={t('chat.list.discoverPeople')}
      onPress={() => navigation.navigate('Discover')}
    />
  );
}
