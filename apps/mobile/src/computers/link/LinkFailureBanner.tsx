import { useNavigation } from '@react-navigation/native';
import { canManageProviderLink, type ProviderLink } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { Banner, TextButton } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLastSeen } from '../../i18n/format-time';
import { useShowError } from '../../shell/use-show-error';
import { usePhoneTimeMs } from '../server-time';
import { useRefreshComputers } from '../use-polling';
import { CertificateSheet } from './CertificateSheet';
import { useTrustCertificate } from './mutations';

interface LinkFailureBannerProps {
  link: ProviderLink;
  role: TeamRole;
  teamId: string;
}

export function LinkFailureBanner({ link, role, teamId }: LinkFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useShowError();
  const refreshComputers = useRefreshComputers();
  const trustCertificate = useTrustCertificate(teamId);
  const [fingerprint, setFingerprint] = useState<string | null>(null);
  const lastSeen = formatLastSeen(usePhoneTimeMs(link.lastSuccessAt), Date.now());
  const reason = link.failureReason ?? 'unreachable';
  const needsOwner = reason !== 'unreachable';
  const isOwner = canManageProviderLink(role);

  function confirmFingerprint(confirmedFingerprint: string): void {
    trustCertificate.mutate(confirmedFingerprint, {
      onError: showError,
      onSettled: () => setFingerprint(null),
    });
  }

  function getRecoveryAction(): { label: string; onPress: () => void } {
    if (link.untrustedFingerprint)
      return {
        label: t('computers.link.review'),
        onPress: () => setFingerprint(link.untrustedFingerprint),
      };
    if (needsOwner && isOwner) {
      return {
        label: t('computers.link.fix'),
        onPress: () => navigation.navigate('LinkProvider', { teamId }),
      };
    }
    return { label: t('common.retry'), onPress: () => void refreshComputers() };
  }

  return (
    <>
      <Banner
        tone="danger"
        icon={link.isRefreshing ? 'spinner' : TriangleAlert}
        title={t(`computers.link.failures.${reason}`)}
        message={needsOwner && !isOwner ? t('computers.link.askOwner', { lastSeen }) : lastSeen}
        trailing={<TextButton tone="danger" {...getRecoveryAction()} />}
      />
      <CertificateSheet
        fingerprint={fingerprint}
        isLoading={trustCertificate.isPending}
        onConfirm={confirmFingerprint}
        onClose={() => setFingerprint(null)}
      />
    </>
  );
}
