import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  canControlComputers,
  getStartRequestEndpoint,
  type Computer,
  type StartRequest,
} from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  getIdentityTone,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { useAccount } from '../../account/use-account';
import { UserAvatar } from '../../attachments/UserAvatar';
import { findSender } from '../../chat/local-conversation';
import type { SystemCardProps } from '../../chat/system/SystemMessageRow';
import { formatClockTime } from '../../i18n/format-time';
import { useServices } from '../../services/context';
import { CardButtons } from '../actions/CardButtons';
import { LastActionSummary } from '../actions/LastActionSummary';
import { ComputerHeading } from '../ComputerHeading';
import { formatActor, formatRequestTerms } from '../format';
import { computerQueryKeys } from '../query-keys';
import { CancellationButton, findRequestCancellation } from '../reservations/CancellationButton';
import { ReservationBanner } from '../reservations/ReservationBanner';
import { useComputer } from '../use-computer';

interface StartRequestCardProps extends Pick<SystemCardProps, 'message' | 'conversation'> {
  teamId: string;
  computerId: string;
  requestId: string;
}

export function StartRequestCard({
  teamId,
  computerId,
  requestId,
  message,
  conversation,
}: StartRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { api } = useServices();
  const userId = useAccount().id;
  const { access } = useComputer(teamId, computerId);
  const { data: request } = useQuery({
    queryKey: computerQueryKeys.getDetailKey(computerId, 'request', requestId),
    queryFn: () => api.request(getStartRequestEndpoint, { params: { computerId, requestId } }),
    staleTime: Infinity,
  });
  // The requester may have left the conversation, or not fit in it.
  const requester = request?.requester ?? findSender(conversation, message.senderId);
  const isRequester = message.senderId === userId;
  const isPending = access?.computer.startRequest?.id === requestId;
  const cancellation = isPending ? findRequestCancellation(access, userId) : null;

  return (
    <Row
      gap="sm"
      align="flex-end"
      justify={isRequester ? 'flex-end' : 'flex-start'}
      style={styles.row}
    >
      {!isRequester && requester && <UserAvatar profile={requester} size={30} />}
      <Card style={styles.card}>
        <Column>
          <Row gap="sm" justify="space-between">
            <Text
              variant="caption"
              weight="semibold"
              color={requester ? getIdentityTone(requester.id) : 'muted'}
              style={styles.name}
            >
              {isRequester ? t('common.you') : getDisplayName(requester)}
            </Text>
            <Text variant="micro" color="muted">
              {formatClockTime(message.createdAtMs)}
            </Text>
          </Row>
          <Text variant="message">{access ? t('reservations.request.asked') : message.body}</Text>
        </Column>
        {access && (
          <Touchable
            onPress={() => navigation.navigate('ComputerDetail', { computerId })}
            style={styles.computer}
          >
            <ComputerHeading computer={access.computer} />
            {isPending && <LastActionSummary computer={access.computer} />}
          </Touchable>
        )}
        {request && <RequestStatus request={request} computer={access?.computer} />}
        {isPending && (
          <CardButtons startTarget={canControlComputers(access.role) ? access : undefined}>
            {cancellation && <CancellationButton {...cancellation} isInCard />}
          </CardButtons>
        )}
      </Card>
    </Row>
  );
}

function RequestStatus({
  request,
  computer,
}: {
  request: StartRequest;
  computer: Computer | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const { id, state, closedBy } = request;
  const status = state === 'fulfilled' && !closedBy ? 'startedElsewhere' : state;
  // A fulfilled request's reservation has the request's id.
  if (computer?.reservation?.id === id)
    return <ReservationBanner reservation={computer.reservation} />;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {formatRequestTerms(request)}
      </Text>
      {status !== 'pending' && (
        <Text
          variant="caption"
          weight="semibold"
          color={state === 'fulfilled' ? 'success' : 'muted'}
        >
          {t(`reservations.request.states.${status}`, { actor: formatActor(closedBy, userId) })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingVertical: spacing.xs },
  card: {
    flex: 1,
    maxWidth: 300,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.message,
  },
  name: { flexShrink: 1 },
  computer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
