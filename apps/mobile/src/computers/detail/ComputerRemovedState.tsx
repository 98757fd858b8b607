import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '@wardroom/design';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ComputerRemovedState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MonitorOff}
      tone="muted"
      title={t('computers.detail.removed.title')}
      message={t('computers.detail.removed.message')}
    >
      <Button label={t('common.close')} variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
