import type { ChatRequest } from '@wardroom/contracts/discovery';
import { IconButton } from '@wardroom/design';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerButtons } from '../../shell/AnswerButtons';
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
      <AnswerButtons
        acceptLabel={t('discovery.requests.accept')}
        declineLabel={t('discovery.requests.decline')}
        pendingAnswer={mutation.isPending ? mutation.variables : null}
        isCompact
        onAnswer={answer => mutation.mutate(answer)}
      />
    </RequestCard>
  );
}
