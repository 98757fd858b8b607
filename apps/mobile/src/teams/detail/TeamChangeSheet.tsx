import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { useLastValue } from '../../shell/use-last-value';
import { TEAM_CHANGE_STYLES, type TeamChange } from './team-change';
import { useChangeTeam } from './use-change-team';

interface TeamChangeSheetProps {
  teamId: string;
  change: TeamChange | null;
  onClose: () => void;
}

export function TeamChangeSheet({
  teamId,
  change,
  onClose,
}: TeamChangeSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useChangeTeam(teamId);
  const shownChange = useLastValue(change);
  if (!shownChange) return null;
  const { type, subjectName: name } = shownChange;

  function finishChange(): void {
    onClose();
    if (type === 'leave' || type === 'delete') navigation.goBack();
  }

  return (
    <ConfirmMutationSheet
      {...TEAM_CHANGE_STYLES[type]}
      isOpen={change !== null}
      title={t(`teams.changes.${type}.title`, { name })}
      message={t(`teams.changes.${type}.message`, { name })}
      confirmLabel={t(`teams.changes.${type}.action`)}
      mutation={mutation}
      onConfirm={() => mutation.mutate(shownChange, { onSuccess: finishChange })}
      onClose={onClose}
    />
  );
}
