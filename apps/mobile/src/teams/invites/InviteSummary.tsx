import { MINUTE_MS } from '@wardroom/contracts/common';
import type { ReceivedInvite } from '@wardroom/contracts/teams';
import { Avatar, Chip, Column, ListGroup, ListRow, Text } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatExpiry } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';

interface InviteSummaryProps {
  invite: ReceivedInvite;
}

export function InviteSummary({ invite }: InviteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const remainingMs = Date.parse(invite.expiresAt) - useNow(MINUTE_MS);
  return (
    <Column gap="xl" justify="center" style={styles.summary}>
      <Column gap="md" align="center">
        <Avatar id={invite.teamId} name={invite.teamName} shape="square" size={80} />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {t('teams.received.heading', { name: invite.teamName })}
          </Text>
          <Text color="muted" align="center">
            {t(`teams.received.invitedBy.${invite.role}`, { name: invite.inviterName })}
          </Text>
        </Column>
        <Chip label={formatExpiry(remainingMs)} />
      </Column>
      <ListGroup>
        <ListRow icon={Monitor} tone="accent" title={t('teams.received.computers')} />
        <ListRow icon={MessageCircle} tone="success" title={t('teams.received.chat')} />
        <ListRow icon={Eye} title={t('teams.received.visibility')} />
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 } });
