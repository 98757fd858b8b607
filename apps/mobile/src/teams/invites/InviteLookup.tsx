import { StackActions, useNavigation } from '@react-navigation/native';
import {
  Button,
  Column,
  controlSize,
  EmptyState,
  radius,
  ScreenBody,
  ScreenFooter,
  Skeleton,
  spacing,
} from '@wardroom/design';
import AtSign from 'lucide-react-native/icons/at-sign';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/use-account';
import { hasErrorCode } from '../../api/api-error';
import { formatEmail } from '../../i18n/format-email';
import type { Decision } from '../../shell/DecisionButtons';
import { QueryFallback } from '../../shell/QueryFallback';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { ShowTeamsButton } from '../ShowTeamsButton';
import { InviteDecisionButtons } from './InviteDecisionButtons';
import { InviteSummary } from './InviteSummary';
import { useInviteLookup } from './use-received-invites';

interface InviteLookupProps {
  token: string;
  onSwitchAccount: () => void;
}

/** Shows the invite that a link names, or why it cannot be accepted. */
export function InviteLookup({ token, onSwitchAccount }: InviteLookupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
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
  if (hasErrorCode(query.error, 'invite_email_mismatch')) {
    return (
      <EmptyState
        icon={AtSign}
        tone="warning"
        title={t('errors.invite_email_mismatch')}
        message={t('teams.received.mismatchMessage', { email: formatEmail(email) })}
      >
        <Button
          label={t('teams.received.switchAccount')}
          variant="secondary"
          onPress={onSwitchAccount}
        />
      </EmptyState>
    );
  }
  if (!query.data) return <QueryFallback query={query} skeleton={<InviteSkeleton />} />;

  const { teamId } = query.data;
  function leaveScreen(decision: Decision): void {
    if (decision === 'accepted')
      navigation.dispatch(StackActions.replace('TeamDetail', { teamId }));
    else navigation.goBack();
  }

  return (
    <>
      <ScreenBody>
        <StaleDataBanner query={query} />
        <InviteSummary invite={query.data} />
      </ScreenBody>
      <ScreenFooter>
        <InviteDecisionButtons invite={query.data} onDecided={leaveScreen} />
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
