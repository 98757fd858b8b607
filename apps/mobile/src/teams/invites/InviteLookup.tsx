import { StackActions, useNavigation } from '@react-navigation/native';
import {
  Column,
  controlSize,
  EmptyState,
  radius,
  ScreenBody,
  ScreenFooter,
  Skeleton,
  spacing,
} from '@wardroom/design';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import type { Answer } from '../../shell/AnswerButtons';
import { QueryFallback } from '../../shell/QueryFallback';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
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
      <ScreenBody>
        <StaleDataBanner query={query} />
        <InviteSummary invite={query.data} />
      </ScreenBody>
      <ScreenFooter>
        <InviteAnswerButtons invite={query.data} onAnswered={leaveScreen} />
      </ScreenFooter>
    </>
  );
}

function InviteSkeleton(): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" isFlexible style={styles.skeleton}>
      <Skeleton width={80} height={80} borderRadius={radius.sheet} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="45%" />
      <Skeleton width="30%" height={26} borderRadius={radius.full} />
      <Skeleton height={152} borderRadius={radius.card} />
    </Column>
  );
}

// The padding stands for the footer, so that the summary appears where its skeleton was.
const styles = StyleSheet.create({
  skeleton: { paddingBottom: controlSize.height + spacing.xxxl },
});
