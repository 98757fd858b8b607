import { FlashList } from '@shopify/flash-list';
import type { ConversationMember } from '@wardroom/contracts/chat';
import { Column, SectionHeader, spacing, Text } from '@wardroom/design';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../../account/use-account';
import { ConversationAvatar } from '../../ConversationAvatar';
import type { ConversationDetails } from '../../local-conversation';
import { AdminActions } from './AdminActions';
import { LeaveGroupRow } from './LeaveGroupRow';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

interface GroupOverviewProps {
  group: ConversationDetails;
}

const CONTENT_POSITION = { disabled: true };

/** The user, then the admins, then the others, each by name. */
function sortMembers(members: ConversationMember[], userId: string): ConversationMember[] {
  function getRank({ id, role }: ConversationMember): number {
    if (id === userId) return 0;
    return role === 'admin' ? 1 : 2;
  }
  return [...members].sort(
    (left, right) =>
      getRank(left) - getRank(right) || left.displayName.localeCompare(right.displayName),
  );
}

export function GroupOverview({ group }: GroupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const members = useMemo(() => sortMembers(group.members, userId), [group.members, userId]);
  const isAdmin = members.some(({ id, role }) => id === userId && role === 'admin');

  return (
    <>
      <FlashList
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MemberRow
            member={item}
            isFirst={index === 0}
            isLast={index === members.length - 1}
            onPress={() => setSelectedId(item.id)}
          />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <Column align="center" gap="xs" style={styles.summary}>
              <ConversationAvatar conversation={group} size={80} />
              <Text role="heading" variant="title" align="center" style={styles.name}>
                {group.name}
              </Text>
              <Text color="muted">
                {t('chat.conversation.memberCount', { count: members.length })}
              </Text>
            </Column>
            {isAdmin && <AdminActions group={group} />}
            <SectionHeader title={t('groups.info.members')} />
          </Column>
        }
        ListFooterComponent={
          <Column gap="md" style={styles.footer}>
            {!isAdmin && (
              <Text variant="caption" color="muted" style={styles.footnote}>
                {t('groups.info.adminsOnly')}
              </Text>
            )}
            <LeaveGroupRow group={group} />
          </Column>
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        maintainVisibleContentPosition={CONTENT_POSITION}
      />
      <MemberSheet
        conversationId={group.id}
        member={members.find(({ id }) => id === selectedId) ?? null}
        canManage={isAdmin}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  summary: { paddingVertical: spacing.xs },
  name: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md },
  footnote: { paddingHorizontal: spacing.xs },
});
