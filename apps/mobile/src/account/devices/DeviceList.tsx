import { REFRESH_TOKEN_LIFETIME_MS, type AuthSession } from '@wardroom/contracts/auth';
import { DAY_MS } from '@wardroom/contracts/common';
import { ListGroup, ListRow, Text, useShowToast } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { DeviceRow } from './DeviceRow';
import { useRevokeAuthSession } from './use-auth-sessions';

interface DeviceListProps {
  authSessions: AuthSession[];
}

export function DeviceList({ authSessions }: DeviceListProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const revokeAuthSession = useRevokeAuthSession();
  const [selectedSession, setSelectedSession] = useState<AuthSession | null>(null);
  const currentSession = authSessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = authSessions.filter(({ isCurrent }) => !isCurrent);
  const name = selectedSession?.device.name ?? '';

  function signOutDevice({ id }: AuthSession): void {
    revokeAuthSession.mutate(id, {
      onSuccess() {
        showToast(t('account.devices.signedOut', { name }));
        setSelectedSession(null);
      },
    });
  }

  return (
    <>
      <ListGroup title={t('account.devices.current')}>
        {currentSession && <DeviceRow authSession={currentSession} />}
      </ListGroup>
      <ListGroup title={t('account.devices.others')}>
        {otherSessions.length === 0 && (
          <ListRow title={t('account.devices.noOthers')} titleColor="muted" />
        )}
        {otherSessions.map(authSession => (
          <DeviceRow
            key={authSession.id}
            authSession={authSession}
            onSignOut={() => setSelectedSession(authSession)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        {t('account.devices.expiry', { dayCount: REFRESH_TOKEN_LIFETIME_MS / DAY_MS })}
      </Text>
      <ConfirmMutationSheet
        isOpen={selectedSession !== null}
        isDestructive
        mutation={revokeAuthSession}
        icon={LogOut}
        title={t('account.devices.confirmTitle', { name })}
        message={t('account.devices.confirmMessage')}
        confirmLabel={t('auth.signOut.action')}
        onConfirm={() => selectedSession && signOutDevice(selectedSession)}
        onClose={() => setSelectedSession(null)}
      />
    </>
  );
}
