import { REQUEST_LIFETIME_MS, type ChatRequest } from '@wardroom/contracts/discovery';
import { Column, ListRow, Row, Text, useIsLargeText } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UserAvatar } from '../../attachments/UserAvatar';
import { formatAge, formatExpiry } from '../../i18n/format-time';
import { i18n } from '../../i18n/i18n';

export interface RequestHeadingProps {
  request: ChatRequest;
  nowMs: number;
  trailing: ReactNode;
}

/** The request's age during the first half of its lifetime, and its remaining time after that. */
function formatRequestTime({ createdAt, expiresAt }: ChatRequest, nowMs: number): string {
  const ageMs = nowMs - Date.parse(createdAt);
  return ageMs < REQUEST_LIFETIME_MS / 2
    ? i18n.t('discovery.requests.sent', { age: formatAge(ageMs) })
    : formatExpiry(Date.parse(expiresAt) - nowMs);
}

/** With large text, the name takes the full width below the avatar and `trailing`. */
export function RequestHeading({ request, nowMs, trailing }: RequestHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  const avatar = <UserAvatar profile={request.peer} size={48} />;
  const name = request.peer.displayName;
  const time = formatRequestTime(request, nowMs);
  if (isLargeText) {
    return (
      <Column gap="xs">
        <Row justify="space-between">
          {avatar}
          {trailing}
        </Row>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="muted">
          {time}
        </Text>
      </Column>
    );
  }
  return (
    <ListRow leading={avatar} title={name} subtitle={time} trailing={trailing} style={styles.row} />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
