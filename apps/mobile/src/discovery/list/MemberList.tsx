import { Column, SectionHeader, spacing } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VirtualList } from '../../shell/VirtualList';
import { MemberRow, type Member } from './MemberRow';

interface MemberListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  members: Member[];
  /** When false, an ordinary member has no role chip. */
  showsEveryRole?: boolean;
  header: ReactNode;
  footer: ReactNode;
  onSelectMember: (memberId: string) => void;
}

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

  return (
    <VirtualList
      data={members}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MemberRow
          member={item}
          showsEveryRole={showsEveryRole}
          isFirst={index === 0}
          isLast={index === members.length - 1}
          onPress={() => onSelectMember(item.id)}
        />
      )}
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
