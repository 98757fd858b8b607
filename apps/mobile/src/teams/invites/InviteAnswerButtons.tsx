import type { ReceivedInvite } from '@wardroom/contracts/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerButtons, type Answer } from '../../shell/AnswerButtons';
import { useAnswerInvite } from './use-answer-invite';

interface InviteAnswerButtonsProps {
  invite: ReceivedInvite;
  isCompact?: boolean;
  onAnswered?: (answer: Answer) => void;
}

export function InviteAnswerButtons({
  invite,
  isCompact,
  onAnswered,
}: InviteAnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useAnswerInvite(invite);
  return (
    <AnswerButtons
      acceptLabel={t('teams.received.accept')}
      declineLabel={t('teams.received.decline')}
      pendingAnswer={mutation.isPending ? mutation.variables : null}
      isCompact={isCompact}
      onAnswer={answer => mutation.mutate(answer, { onSuccess: () => onAnswered?.(answer) })}
    />
  );
}
