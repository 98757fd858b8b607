import { MINUTE_MS, type PublicProfile } from '@wardroom/contracts/common';
import {
  REQUEST_LIFETIME_DAYS,
  type ChatRequest,
  type ChatRequestLists,
} from '@wardroom/contracts/discovery';
import { Card, controlSize, EmptyState, radius, Skeleton, SkeletonRows } from '@wardroom/design';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../shell/QueryFallback';
import { useNow } from '../../shell/use-now';
import { DiscoverPeopleButton } from '../DiscoverPeopleButton';
import { PeopleList } from '../list/PeopleList';
import { useRequests } from '../use-relationships';
import { IncomingRequestCard, OutgoingRequestCard } from './RequestCards';

interface RequestListProps {
  direction: keyof ChatRequestLists;
  onSelectPerson: (profile: PublicProfile) => void;
  onAccepted: (peerId: string) => void;
}

export function RequestList({
  direction,
  onSelectPerson,
  onAccepted,
}: RequestListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const query = useRequests();
  const requests = query.data?.[direction];

  // The keys keep a recycled row from showing another request's pending mutation.
  function renderRequest(request: ChatRequest): ReactElement {
    if (direction === 'outgoing')
      return <OutgoingRequestCard key={request.id} request={request} nowMs={nowMs} />;
    return (
      <IncomingRequestCard
        key={request.id}
        request={request}
        nowMs={nowMs}
        onOpenOptions={() => onSelectPerson(request.peer)}
        onAccepted={onAccepted}
      />
    );
  }

  if (!requests) return <QueryFallback query={query} skeleton={<RequestSkeletons />} />;
  if (requests.length === 0) {
    return (
      <EmptyState
        icon={direction === 'incoming' ? Inbox : Send}
        title={t(`discovery.requests.${direction}.emptyTitle`)}
        message={t(`discovery.requests.${direction}.emptyMessage`)}
      >
        <DiscoverPeopleButton />
      </EmptyState>
    );
  }
  return (
    <PeopleList
      key={direction}
      data={requests}
      renderItem={({ item }) => renderRequest(item)}
      footnote={t(`discovery.requests.${direction}.footnote`, { dayCount: REQUEST_LIFETIME_DAYS })}
      onRefresh={query.refetch}
    />
  );
}

function RequestSkeletons(): ReactElement[] {
  return [0, 1].map(index => (
    <Card key={index}>
      <SkeletonRows rowCount={1} avatarSize={48} />
      <Skeleton height={controlSize.touchTarget} borderRadius={radius.button} />
    </Card>
  ));
}
