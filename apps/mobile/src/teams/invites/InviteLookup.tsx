import { StackActions, useNavigation } from '@react-navigation/native';
import { Column, EmptyState, radius, ScreenFooter, Skeleton } from '@wardroom/design';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import type { Answer } from '../../shell/AnswerButtons';
import { QueryFallback } from '../../shell/QueryFallback';
import { ShowTeamsButton } from '../ShowTeamsButton';
import { InviteAnswerButtons } from './InviteAnswerButtons';
import { InviteMismatch } from './InviteMismatch';
import { InviteSummary } from './InviteSummary';
import { useInviteLookup } from './use-received-invites';

interface InviteLookupProps {
  token: string;
}

/** Shows the invite that a link names, or why it cannot be accepted. */
export function InviteLookup({ token }: InviteLookupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInviteLookup(token);

  if (hasErrorCode(query.error, 'invite_invalid')) {
    return (
      <EmptyState
        icon={MailX}
        tone="warning"
        title={t('errors.invite_invalid')}
        message={t('teams.received.invalidMessage')}
      >
        <ShowTeamsButton />
      </EmptyState>
    );
  }
  if (hasErrorCode(query.error, 'invite_email_mismatch')) return <InviteMismatch />;
  if (!query.data) return <QueryFallback query={query} skeleton={<InviteSkeleton />} />;

  const { teamId } = query.data;
  function leaveScreen(answer: Answer): void {
    if (answer === 'accepted') navigation.dispatch(StackActions.replace('TeamDetail', { teamId }));
    else navigation.goBack();
  }

  return (
    <>
      <InviteSummary invite={query.data} />
      <ScreenFooter>
        <InviteAnswerButtons invite={query.data} onAnswered={leaveScreen} />
      </ScreenFooter>
    </>
  );
}

function InviteSkeleton(): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" isFlexible>
      <Skeleton width={80} height={80} borderRadius={radius.sheet} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="45%" />
      <Skeleton height={152} borderRadius={radius.card} />
    </Column>
  );
}
