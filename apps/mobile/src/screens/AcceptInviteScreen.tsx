import { Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from './routes';
import { ScreenHeader } from '../shell/ScreenHeader';
import { InviteLookup } from '../teams/invites/InviteLookup';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('teams.received.title')} />
      <InviteLookup token={route.params.token} />
    </Screen>
  );
}
