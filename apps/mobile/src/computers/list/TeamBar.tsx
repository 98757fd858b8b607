import { canControlComputers, type ProviderLink } from '@wardroom/contracts/computers';
import { Chip, Column, Row, spacing } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TeamChatButton } from '../../teams/TeamChat';
import { DataAge } from '../DataAge';
import { TeamSwitcher, type TeamSwitcherProps } from './TeamSwitcher';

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

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
