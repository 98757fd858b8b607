import { ListGroup, ListRow, Screen, ScreenBody, TabHeader } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { UserAvatar } from '../attachments/UserAvatar';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScreenBody>
        <ListGroup>
          <ListRow
            title={account.displayName}
            subtitle={account.email}
            leading={<UserAvatar profile={account} size={56} />}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
