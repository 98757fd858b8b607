import { canControlComputers, type ProviderLink } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { Chip, Icon, Row, spacing } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DataAge } from '../DataAge';
import { TeamSwitcher, type TeamSwitcherProps } from './TeamSwitcher';

interface TeamBarProps extends TeamSwitcherProps {
  role: TeamRole;
  link: ProviderLink | null;
  isStale: boolean;
}

/** Stays above the list, so the age of the data is visible at any scroll position. */
export function TeamBar({ role, link, isStale, ...switcherProps }: TeamBarProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isViewOnly = !canControlComputers(role);
  // Wrapping by width would move the list whenever the age's text changes length.
  const isSingleLine = !isViewOnly && fontScale <= 1;
  return (
    <View style={[styles.bar, isSingleLine && styles.singleLine]}>
      <Row gap="sm" justify="space-between" isFlexible={isSingleLine} style={styles.team}>
        <TeamSwitcher {...switcherProps} />
        {isViewOnly && (
          <Chip
            label={t('computers.list.viewOnly')}
            leading={<Icon glyph={Eye} size={13} color="muted" />}
          />
        )}
      </Row>
      {link && <DataAge link={link} isStale={isStale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  singleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  team: { minHeight: 26 },
});
