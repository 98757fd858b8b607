import type { ChatRequest } from '@wardroom/contracts/discovery';
import { Button } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingChip } from './PendingChip';
import { RequestCard } from './RequestCard';
import { useWithdrawRequest } from './use-request-changes';

interface OutgoingRequestCardProps {
  request: ChatRequest;
  nowMs: number;
}

export function OutgoingRequestCard({ request, nowMs }: OutgoingRequestCardProps): ReactElement {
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
