import { useNavigation } from '@react-navigation/native';
import type { PublicProfile } from '@wardroom/contracts/common';
import { ListGroup, ListRow, ScreenBody } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { ProfileSummary, SUMMARY_AVATAR_SIZE } from '../../discovery/person/ProfileSummary';
import { useSafetyActions } from '../../discovery/person/use-safety-actions';
import { useContactDetails } from '../../discovery/use-relationships';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import { ConversationAvatar } from '../ConversationAvatar';
import { selectDetails, type ConversationDetails } from '../local-conversation';

interface ContactOverviewProps {
  conversation: ConversationDetails;
  peer: PublicProfile;
  /** The sections that a group has too. */
  children: ReactNode;
}

export function ContactOverview({
  conversation,
  peer,
  children,
}: ContactOverviewProps): ReactElement {
  const { t } = useTranslation();
  const details = useContactDetails(peer.id).data;
  const isDeleted = conversation.sendPermission === 'peer_deleted';
  const { isBlocked, items, sheets } = useSafetyActions(isDeleted ? null : peer);
  const roles = details?.sharedTeams.map(({ name: teamName, role }) =>
    t('conversations.info.roleInTeam', { role: t(`members.roles.${role}`), teamName }),
  );

  return (
    <ScreenBody>
      <ProfileSummary
        avatar={<ConversationAvatar conversation={conversation} size={SUMMARY_AVATAR_SIZE} />}
        name={getDisplayName(peer)}
        subtitle={isBlocked ? t('discovery.block.status') : roles?.join('\n')}
        bio={details?.bio}
      />
      {children}
      <CommonGroups peerId={peer.id} />
      {items.length > 0 && (
        <ListGroup>
          {items.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              icon={icon}
              tone={isDestructive ? 'danger' : 'muted'}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              onPress={onPress}
            />
          ))}
        </ListGroup>
      )}
      {sheets}
    </ScreenBody>
  );
}

function CommonGroups({ peerId }: { peerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useStoreSelector(useChatEngine().conversations, (conversations = []) =>
    conversations
      .filter(({ kind, members }) => kind === 'group' && members.some(({ id }) => id === peerId))
      .map(selectDetails),
  );
  if (groups.length === 0) return null;
  return (
    <ListGroup title={t('conversations.info.commonGroups')}>
      {groups.map(group => (
        <ListRow
          key={group.id}
          leading={<ConversationAvatar conversation={group} size={40} />}
          title={group.name ?? ''}
          subtitle={t('members.count', { count: group.members.length })}
          hasChevron
          onPress={() => navigation.navigate('Conversation', { conversationId: group.id })}
        />
      ))}
    </ListGroup>
  );
}
