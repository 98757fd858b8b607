import { Button, EmptyState, Screen } from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from './routes';

export function AccountDeletedScreen({ navigation }: ScreenProps<'AccountDeleted'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Check}
        tone="success"
        title={t('account.deletion.doneTitle')}
        message={t('account.deletion.doneMessage')}
      >
        <Button label={t('common.done')} onPress={() => navigation.replace('SignIn')} />
      </EmptyState>
    </Screen>
  );
}
