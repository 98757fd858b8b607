import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS, type PublicProfile } from '@wardroom/contracts/common';
import {
  REQUEST_LIFETIME_DAYS,
  type ChatRequest,
  type ChatRequestLists,
} from '@wardroom/contracts/discovery';
import {
  Button,
  Card,
  controlSize,
  EmptyState,
  IconButton,
  radius,
  Skeleton,
  SkeletonRows,
} from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerButtons } from '../../shell/AnswerButtons';
import { QueryFallback } from '../../shell/QueryFallback';
import { useNow } from '../../shell/use-now';
import { PeopleList } from '../person/PeopleList';
import { useRequests } from '../use-requests';
import { PendingChip } from './PendingChip';
import { RequestCard } from './RequestCard';
import { useAnswerRequest } from './use-answer-request';

interface RequestListProps {
  direction: keyof ChatRequestLists;
  onSelectPerson: (profile: PublicProfile) => void;
}

export function RequestList({ direction, onSelectPerson }: RequestListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const query = useRequests();
  const mutation = useAnswerRequest();
  const requests = query.data?.[direction];

  function renderRequest(request: ChatRequest): ReactElement {
    if (direction === 'outgoing')
      return <RequestCard request={request} nowMs={nowMs} trailing={<PendingChip />} />;
    const isAnswering = mutation.isPending && mutation.variables.request.id === request.id;
    const optionsButton = (
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t('discovery.requests.optionsLabel', { name: request.peer.displayName })}
        onPress={() => onSelectPerson(request.peer)}
      />
    );
    return (
      <RequestCard request={request} nowMs={nowMs} trailing={optionsButton}>
        <AnswerButtons
          acceptLabel={t('discovery.requests.accept')}
          declineLabel={t('discovery.requests.decline')}
          pendingAnswer={isAnswering ? mutation.variables.answer : null}
          isCompact
          onAnswer={answer => mutation.mutate({ request, answer })}
        />
      </RequestCard>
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
        <Button
          label={t('chat.list.discoverPeople')}
          icon={Compass}
          onPress={() => navigation.navigate('Discover')}
        />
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
