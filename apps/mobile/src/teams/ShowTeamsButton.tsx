import { useNavigation } from '@react-navigation/native';
import { Button } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ShowTeamsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('teams.showTeams')}
      variant="secondary"
      onPress={() => navigation.navigate('Tabs', { screen: 'Teams' }, { pop: true })}
    />
  );
}
