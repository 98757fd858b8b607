import { MINUTE_MS } from '@wardroom/contracts/common';
import type { ReceivedInvite } from '@wardroom/contracts/teams';
import { Avatar, Card, MediaObject, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatExpiry } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import { InviteDecisionButtons } from './InviteDecisionButtons';

interface InviteCardProps {
  invite: ReceivedInvite;
}

export function InviteCard({ invite }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const expiry = formatExpiry(Date.parse(invite.expiresAt) - useNow(MINUTE_MS));
  return (
    <Card style={styles.card}>
      <MediaObject
        accessible
        gap="md"
        leading={<Avatar id={invite.teamId} name={invite.teamName} shape="square" size={48} />}
      >
        <Text variant="heading">{invite.teamName}</Text>
        <Text variant="caption" color="muted">
          {t(`teams.received.invitedBy.${invite.role}`, { name: invite.inviterName })}
        </Text>
        <Text variant="caption" color="muted">
          {expiry}
        </Text>
      </MediaObject>
      <InviteDecisionButtons invite={invite} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
