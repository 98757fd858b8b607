import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { SIGN_IN_CODE_LIFETIME_MS } from '@wardroom/contracts/auth';
import { SECOND_MS } from '@wardroom/contracts/common';
import { Banner, TextButton } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../i18n/format-email';
import { useServices, useSessionState } from '../services/context';
import type { CodeRequest } from '../services/device-storage';
import { isInviteLink } from '../services/pending-link';
import { useNow } from '../shell/use-now';
import { useStore } from '../state/store';

/** Shows the reason for Sign-in, when the user expected another screen. */
export function SignInReasonBanner(): ReactElement | null {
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

/** Leads back to the code screen while the last code is valid, also after a restart. */
export function SentCodeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceStorage, capabilities } = useServices();
  const nowMs = useNow(10 * SECOND_MS);
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  useFocusEffect(
    useCallback(() => {
      deviceStorage
        .readState()
        .then(state => setCodeRequest(state.codeRequest), capabilities.reportError);
    }, [deviceStorage, capabilities]),
  );

  if (!codeRequest || nowMs - codeRequest.sentAtMs >= SIGN_IN_CODE_LIFETIME_MS) return null;
  return (
    <Banner
      tone="accent"
      icon={MailCheck}
      title={t('auth.code.message')}
      message={formatEmail(codeRequest.email)}
      trailing={
        <TextButton
          label={t('auth.code.enter')}
          onPress={() => navigation.navigate('SignInCode', codeRequest)}
        />
      }
    />
  );
}
