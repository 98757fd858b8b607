import { MINUTE_MS } from '@wardroom/contracts/common';
import type { TeamInvite } from '@wardroom/contracts/teams';
import { IconTile, ListGroup, ListRow, TextButton, useIsLargeText } from '@wardroom/design';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../i18n/format-email';
import { formatExpiry } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import type { TeamChange } from './team-change';

interface PendingInviteListProps {
  invites: TeamInvite[];
  canRevoke: boolean;
  onSelectChange: (change: TeamChange) => void;
}

export function PendingInviteList({
  invites,
  canRevoke,
  onSelectChange,
}: PendingInviteListProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const nowMs = useNow(MINUTE_MS);
  return (
    <ListGroup title={t('teams.detail.pendingInvites')}>
      {invites.map(({ id, email, role, expiresAt }) => (
        <ListRow
          key={id}
          leading={!isLargeText && <IconTile icon={Mail} tone="muted" shape="circle" />}
          title={formatEmail(email)}
          subtitle={[
            role === 'admin' && t('members.roles.admin'),
            formatExpiry(Date.parse(expiresAt) - nowMs),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            canRevoke && (
              <TextButton
                label={t('teams.detail.revoke')}
                accessibilityLabel={t('teams.detail.revokeLabel', { email })}
                tone="danger"
                onPress={() =>
                  onSelectChange({ type: 'revoke', subjectId: id, subjectName: formatEmail(email) })
                }
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
