import type { PublicProfile } from '@wardroom/contracts/common';
import type { TeamRole } from '@wardroom/contracts/teams';
import {
  Chip,
  Column,
  ListGroupItem,
  ListRow,
  SectionHeader,
  spacing,
  useIsLargeText,
  type Tone,
} from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../account/use-account';
import { UserAvatar } from '../../attachments/UserAvatar';
import { formatEmail } from '../../i18n/format-email';
import { VirtualList } from '../../shell/VirtualList';

interface Member extends PublicProfile {
  role: TeamRole;
  /** Only teammates see each other's address. */
  email?: string;
}

interface MemberListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  members: Member[];
  /** When false, an ordinary member has no role chip. */
  showsEveryRole?: boolean;
  header: ReactNode;
  footer: ReactNode;
  onSelectMember: (memberId: string) => void;
}

const ROLE_TONES: Record<TeamRole, Tone> = {
  owner: 'accent',
  admin: 'accentSecondary',
  member: 'muted',
};

/** The scrolling body of Team detail and Group info. */
export function MemberList({
  members,
  showsEveryRole = true,
  header,
  footer,
  refreshControl,
  onSelectMember,
}: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const userId = useAccount().id;
  const isLargeText = useIsLargeText();

  function renderMember(member: Member, index: number): ReactElement {
    const isUser = member.id === userId;
    const name = member.displayName;
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === members.length - 1}>
        <ListRow
          leading={<UserAvatar profile={member} />}
          title={isUser ? t('members.ownName', { name }) : name}
          subtitle={member.email && formatEmail(member.email)}
          subtitleLineCount={isLargeText ? undefined : 1}
          trailing={
            (member.role !== 'member' || showsEveryRole) && (
              <Chip label={t(`members.roles.${member.role}`)} tone={ROLE_TONES[member.role]} />
            )
          }
          onPress={isUser ? undefined : () => onSelectMember(member.id)}
        />
      </ListGroupItem>
    );
  }

  return (
    <VirtualList
      data={members}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderMember(item, index)}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          <SectionHeader title={t('members.title')} />
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {footer}
        </Column>
      }
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
