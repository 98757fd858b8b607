import { Screen } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from './routes';
import { ScreenHeader } from '../shell/ScreenHeader';
import { InviteLookup } from '../teams/invites/InviteLookup';
import { SignOutSheet } from './SignOutSheet';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('teams.received.title')} />
      <InviteLookup token={route.params.token} onSwitchAccount={() => setIsSigningOut(true)} />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
