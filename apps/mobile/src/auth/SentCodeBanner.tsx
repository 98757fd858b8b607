import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { SIGN_IN_CODE_LIFETIME_MS } from '@wardroom/contracts/auth';
import { SECOND_MS } from '@wardroom/contracts/common';
import { Banner, TextButton } from '@wardroom/design';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../i18n/format-email';
import { useServices } from '../services/context';
import type { CodeRequest } from '../services/device-storage';
import { useNow } from '../shell/use-now';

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
