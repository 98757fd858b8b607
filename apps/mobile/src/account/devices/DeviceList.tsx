import { REFRESH_TOKEN_LIFETIME_MS, type AuthSession } from '@wardroom/contracts/auth';
import { DAY_MS } from '@wardroom/contracts/common';
import { ListGroup, ListRow, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from './DeviceRow';
import { RemoteSignOutSheet } from './RemoteSignOutSheet';

interface DeviceListProps {
  authSessions: AuthSession[];
}

export function DeviceList({ authSessions }: DeviceListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedSession, setSelectedSession] = useState<AuthSession | null>(null);
  const currentSession = authSessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = authSessions.filter(({ isCurrent }) => !isCurrent);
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
      <RemoteSignOutSheet authSession={selectedSession} onClose={() => setSelectedSession(null)} />
    </>
  );
}
