import type { AssignableRole } from '@wardroom/contracts/teams';
import { Chip, Column, MenuSheet, Pill, Row, spacing, Text } from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../../i18n/format-email';
import { getErrorMessage } from '../../i18n/error-message';
import type { Invitee } from './use-invite-form';

interface InviteeRowProps {
  invitee: Invitee;
  onChangeRole: (role: AssignableRole) => void;
}

const ROLES: AssignableRole[] = ['member', 'admin'];

export function InviteeRow({ invitee, onChangeRole }: InviteeRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingRole, setIsChoosingRole] = useState(false);
  const { email, isValid, result, error } = invitee;
  const hasFailure = !isValid || (!result && error !== undefined);

  return (
    <Row gap="sm" style={styles.row}>
      <Column style={styles.text}>
        <Text numberOfLines={3}>{formatEmail(email)}</Text>
        {hasFailure && (
          <Text variant="caption" color="danger">
            {isValid ? getErrorMessage(error) : t('teams.invite.invalidEmail')}
          </Text>
        )}
      </Column>
      {result && (
        <Chip
          icon={Check}
          tone={result === 'sent' ? 'success' : 'muted'}
          label={t(`teams.invite.results.${result}`)}
        />
      )}
      {isValid && !result && (
        <Pill
          icon={ChevronsUpDown}
          label={t(`members.roles.${invitee.role}`)}
          onPress={() => setIsChoosingRole(true)}
        />
      )}
      <MenuSheet
        isOpen={isChoosingRole}
        title={t('teams.invite.chooseRole')}
        message={formatEmail(email)}
        items={ROLES.map(role => ({
          label: t(`members.roles.${role}`),
          description: t(`teams.invite.roles.${role}`),
          isSelected: role === invitee.role,
          onPress: () => onChangeRole(role),
        }))}
        onClose={() => setIsChoosingRole(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexWrap: 'wrap', alignContent: 'center', paddingVertical: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
