import { Button, EmptyState, Screen } from '@wardroom/design';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={LifeBuoy}
        tone="danger"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
      >
        <Button label={t('account.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
