import { Banner } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInviteLink } from '../services/pending-link';
import { useServices, useSessionState } from '../services/context';
import { useStore } from '../state/store';

/** Shows the reason for Sign-in, when the user expected another screen. */
export function SignInNotice(): ReactElement | null {
  const { t } = useTranslation();
  const sessionState = useSessionState();
  const linkPath = useStore(useServices().pendingLink);
  const reason = sessionState.status === 'signedOut' ? sessionState.reason : undefined;
  if (reason && reason !== 'account_deleted')
    return <Banner tone="warning" icon={LogOut} message={t(`errors.${reason}`)} />;
  if (isInviteLink(linkPath))
    return <Banner tone="accent" icon={Users} message={t('auth.welcome.pendingInvite')} />;
  return null;
}
