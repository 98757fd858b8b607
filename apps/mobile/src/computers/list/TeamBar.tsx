import { canControlComputers, type ProviderLink } from '@wardroom/contracts/computers';
import type { Team } from '@wardroom/contracts/teams';
import {
  Avatar,
  Chip,
  Column,
  CountBadge,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  MenuSheet,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TeamChatButton } from '../../teams/TeamChat';
import { useOpenAlerts } from '../alerts/use-alerts';
import { DataAge } from '../DataAge';

export interface TeamSwitcherProps {
  team: Team;
  teams: Team[];
  onSelectTeam: (teamId: string) => void;
}

interface TeamBarProps extends TeamSwitcherProps {
  links: ProviderLink[];
  isDisconnected: boolean;
}

/** Stays above the list, so the age of the data is visible at any scroll position. */
export function TeamBar({ links, isDisconnected, ...switcherProps }: TeamBarProps): ReactElement {
  const { t } = useTranslation();
  const { team } = switcherProps;
  const isViewOnly =
    links.length > 0 && (!canControlComputers(team.role) || links.every(link => link.isViewOnly));
  return (
    <Row gap="sm" style={styles.bar}>
      <Column isFlexible>
        <Row>
          <TeamSwitcher {...switcherProps} />
        </Row>
        {links.length > 0 && <DataAge links={links} isDisconnected={isDisconnected} />}
      </Column>
      {isViewOnly && <Chip icon={Eye} label={t('providers.viewOnly')} />}
      <TeamChatButton teamId={team.id} />
    </Row>
  );
}

function TeamSwitcher({ team, teams, onSelectTeam }: TeamSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const alertTeamIds = useOpenAlerts().map(({ teamId }) => teamId);
  const teamName = (
    <Text
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.name}
    >
      {team.name}
    </Text>
  );
  if (teams.length === 1) return teamName;

  return (
    <>
      <Touchable
        aria-label={t('computers.list.switchTeamFrom', { teamName: team.name })}
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {teamName}
        <Icon glyph={ChevronDown} size={18} color="muted" />
        <CountBadge tone="danger" count={alertTeamIds.filter(id => id !== team.id).length} />
      </Touchable>
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('computers.list.switchTeam')}
        items={teams.map(({ id, name }) => ({
          label: name,
          description: alertTeamIds.includes(id) ? t('alerts.teamNeedsAttention') : undefined,
          leading: <Avatar id={id} name={name} shape="square" />,
          isSelected: id === team.id,
          onPress: () => onSelectTeam(id),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
