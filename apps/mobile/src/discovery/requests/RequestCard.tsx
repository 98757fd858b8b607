import { REQUEST_LIFETIME_MS, type ChatRequest } from '@wardroom/contracts/discovery';
import { Card, createThemedStyles, ListRow, radius, spacing, Text } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '../../attachments/UserAvatar';
import { formatAge, formatExpiry } from '../../i18n/format-time';

interface RequestCardProps {
  request: ChatRequest;
  nowMs: number;
  trailing: ReactNode;
  /** Buttons below the note. */
  children?: ReactNode;
}

/** The request's age during the first half of its lifetime, and its remaining time after that. */
function formatRequestTime({ createdAt, expiresAt }: ChatRequest, nowMs: number): string {
  const ageMs = nowMs - Date.parse(createdAt);
  return ageMs < REQUEST_LIFETIME_MS / 2
    ? formatAge(ageMs)
    : formatExpiry(Date.parse(expiresAt) - nowMs);
}

export function RequestCard({
  request,
  nowMs,
  trailing,
  children,
}: RequestCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<UserAvatar profile={request.peer} size={48} />}
        title={request.peer.displayName}
        subtitle={formatRequestTime(request, nowMs)}
        trailing={trailing}
        style={styles.person}
      />
      {request.note !== null && (
        <View style={styles.note}>
          <Text>{request.note}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  person: { paddingVertical: 0 },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
