import { Button } from '@wardroom/design';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartTeamInvite } from './use-start-team-invite';

export function InviteTeamButton(): ReactElement {
  const { t } = useTranslation();
  const startInvite = useStartTeamInvite();
  return (
    <Button
      icon={UserPlus}
      label={t('chat.list.inviteTeam')}
      variant="secondary"
      onPress={startInvite}
    />
  );
}
