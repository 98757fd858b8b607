import type { ConversationMember } from '@wardroom/contracts/chat';
import { Column, spacing, Text } from '@wardroom/design';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../account/use-account';
import { MemberList } from '../../../discovery/list/MemberList';
import { ConversationAvatar } from '../../ConversationAvatar';
import type { ConversationDetails } from '../../local-conversation';
import { GroupActions } from './GroupActions';
import { MemberSheet } from './MemberSheet';

interface GroupOverviewProps {
  group: ConversationDetails;
}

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
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const members = useMemo(() => sortMembers(group.members, userId), [group.members, userId]);
  const isAdmin = members.some(({ id, role }) => id === userId && role === 'admin');

  return (
    <>
      <MemberList
        members={members}
        onSelectMember={setSelectedId}
        header={
          <>
            <Column align="center" gap="xs" style={styles.summary}>
              <ConversationAvatar conversation={group} size={80} />
              <Text role="heading" variant="title" align="center" style={styles.name}>
                {group.name}
              </Text>
              <Text color="muted">{t('members.count', { count: members.length })}</Text>
            </Column>
            <GroupActions group={group} isAdmin={isAdmin} />
          </>
        }
        footer={
          !isAdmin && (
            <Text variant="caption" color="muted" style={styles.footnote}>
              {t('groups.info.adminsOnly')}
            </Text>
          )
        }
      />
      <MemberSheet
        conversationId={group.id}
        selectedMember={members.find(({ id }) => id === selectedId) ?? null}
        canManage={isAdmin}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  name: { paddingTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
