import type { AssignableRole } from '@wardroom/contracts/teams';
import { Chip, ListRow, MenuSheet, Text } from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const canChangeRole = isValid && !result;
  const sendFailure = error === undefined ? undefined : getErrorMessage(error);
  const failure = isValid ? sendFailure : t('teams.invite.invalidEmail');

  return (
    <>
      <ListRow
        title={formatEmail(email)}
        titleColor={failure ? 'danger' : 'text'}
        subtitle={failure}
        trailing={
          result ? (
            <Chip
              icon={Check}
              tone={result === 'sent' ? 'success' : 'muted'}
              label={t(`teams.invite.results.${result}`)}
            />
          ) : (
            isValid && <Text color="muted">{t(`members.roles.${invitee.role}`)}</Text>
          )
        }
        hasChevron={canChangeRole}
        onPress={canChangeRole ? () => setIsChoosingRole(true) : undefined}
      />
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
    </>
  );
}
