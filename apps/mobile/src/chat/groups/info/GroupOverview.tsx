import { canChangeSettings, type ConversationMember } from '@wardroom/contracts/chat';
import { spacing, Text } from '@wardroom/design';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../account/use-account';
import { AvatarPicker } from '../../../attachments/AvatarPicker';
import { MemberList } from '../../../discovery/list/MemberList';
import { ProfileSummary, SUMMARY_AVATAR_SIZE } from '../../../discovery/person/ProfileSummary';
import { getConversationTitle } from '../../conversation-text';
import { ConversationAvatar } from '../../ConversationAvatar';
import type { ConversationDetails } from '../../local-conversation';
import { useSetGroupPhoto } from '../use-change-group';
import { GroupActions } from './GroupActions';
import { MemberSheet } from './MemberSheet';

interface GroupOverviewProps {
  group: ConversationDetails;
  /** The sections that a direct conversation has too. */
  children: ReactNode;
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

export function GroupOverview({ group, children }: GroupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const members = useMemo(() => sortMembers(group.members, userId), [group.members, userId]);
  const { mutate: setPhoto } = useSetGroupPhoto(group.id);
  const name = getConversationTitle(group, userId);
  const canManage = canChangeSettings(group, userId) && !group.teamId;

  return (
    <>
      <MemberList
        members={members}
        showsEveryRole={false}
        onSelectMember={setSelectedId}
        header={
          <>
            <ProfileSummary
              avatar={
                canManage ? (
                  <AvatarPicker
                    profile={{ id: group.id, displayName: name, avatarId: group.avatarId }}
                    onChange={setPhoto}
                  />
                ) : (
                  <ConversationAvatar conversation={group} size={SUMMARY_AVATAR_SIZE} />
                )
              }
              name={name}
              subtitle={t('members.count', { count: members.length })}
            />
            {children}
            <GroupActions group={group} canManage={canManage} />
          </>
        }
        footer={
          !canManage && (
            <Text variant="caption" color="muted" style={styles.footnote}>
              {t(group.teamId ? 'teams.chat.followsTeam' : 'groups.info.adminsOnly')}
            </Text>
          )
        }
      />
      <MemberSheet
        conversationId={group.id}
        selectedMember={members.find(({ id }) => id === selectedId) ?? null}
        canManage={canManage}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
