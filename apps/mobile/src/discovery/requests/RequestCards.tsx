import {
  Button,
  Card,
  Chip,
  createThemedStyles,
  Icon,
  IconButton,
  radius,
  spacing,
  Text,
} from '@wardroom/design';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionButtons } from '../../shell/DecisionButtons';
import { RequestHeading, type RequestHeadingProps } from './RequestHeading';
import { useRespondToRequest, useWithdrawRequest } from './use-request-changes';

type RequestProps = Pick<RequestHeadingProps, 'request' | 'nowMs'>;

interface IncomingRequestCardProps extends RequestProps {
  onOpenOptions: () => void;
  onAccepted: (peerId: string) => void;
}

interface RequestCardProps extends RequestHeadingProps {
  /** Buttons below the note. */
  children?: ReactNode;
}

export function IncomingRequestCard({
  request,
  nowMs,
  onOpenOptions,
  onAccepted,
}: IncomingRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRespondToRequest(request, onAccepted);
  const optionsButton = (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={t('discovery.requests.optionsLabel', { name: request.peer.displayName })}
      onPress={onOpenOptions}
    />
  );
  return (
    <RequestCard request={request} nowMs={nowMs} trailing={optionsButton}>
      <DecisionButtons
        acceptLabel={t('discovery.requests.accept')}
        declineLabel={t('discovery.requests.decline')}
        pendingDecision={mutation.isPending ? mutation.variables : null}
        isCompact
        onDecide={decision => mutation.mutate(decision)}
      />
    </RequestCard>
  );
}

export function OutgoingRequestCard({ request, nowMs }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useWithdrawRequest(request.id);
  return (
    <RequestCard request={request} nowMs={nowMs} trailing={<PendingChip />}>
      <Button
        label={t('discovery.requests.withdraw')}
        accessibilityLabel={t('discovery.requests.withdrawLabel', {
          name: request.peer.displayName,
        })}
        variant="secondary"
        isCompact
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate('withdrawn')}
      />
    </RequestCard>
  );
}

export function PendingChip(): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip label={t('discovery.pending')} leading={<Icon glyph={Clock} size={13} color="muted" />} />
  );
}

function RequestCard({ children, ...headingProps }: RequestCardProps): ReactElement {
  const styles = useStyles();
  const { note } = headingProps.request;
  return (
    <Card style={styles.card}>
      <RequestHeading {...headingProps} />
      {note !== null && (
        <View style={styles.note}>
          <Text>{note}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
