import type { ChatRequest } from '@wardroom/contracts/discovery';
import { IconButton } from '@wardroom/design';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '../../shell/DecisionButtons';
import { RequestCard } from './RequestCard';
import { useRespondToRequest } from './use-request-changes';

interface IncomingRequestCardProps {
  request: ChatRequest;
  nowMs: number;
  onOpenOptions: () => void;
  onAccepted: (peerId: string) => void;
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
