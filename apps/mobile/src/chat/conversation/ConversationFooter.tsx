import type { PublicProfile } from '@wardroom/contracts/common';
import { Button, ScreenFooter, Text } from '@wardroom/design';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../account/display-name';
import { SendRequestSheet } from '../../discovery/SendRequestSheet';
import { useBlockedUserIds, useUnblockUser } from '../../discovery/use-blocks';
import { Composer } from '../composer/Composer';
import type { Draft } from '../draft';
import { runInBackground } from '../engine/context';
import { enqueueMessage } from '../engine/unsent-messages';
import { findPeer, type ConversationDetails } from '../local-conversation';
import { requestPermissionOnce } from '../notifications/permission';
import { useChatEngine } from '../use-chat-engine';

interface ConversationFooterProps {
  conversation: ConversationDetails;
  onMessageWritten: () => void;
}

interface PeerProps {
  peer: PublicProfile;
}

/** The composer, or the reason that the user cannot write here. */
export const ConversationFooter = memo(function ConversationFooter({
  conversation,
  onMessageWritten,
}: ConversationFooterProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const blockedUserIds = useBlockedUserIds();
  const peer = findPeer(conversation, engine.userId);
  const { id, sendPermission } = conversation;

  async function sendDraft(draft: Draft): Promise<boolean> {
    await enqueueMessage(engine, id, draft);
    onMessageWritten();
    // Someone who has just written expects a reply, so the reason for the prompt is evident.
    runInBackground(engine, requestPermissionOnce(engine.services));
    return true;
  }

  if (sendPermission === 'peer_deleted')
    return <Notice text={t('chat.conversation.peerDeleted')} />;
  if (peer && blockedUserIds.has(peer.id)) return <BlockedNotice peer={peer} />;
  if (peer && sendPermission === 'request_required') return <RequestNotice peer={peer} />;
  return (
    <Composer
      draftKey={id}
      placeholder={t('chat.composer.placeholder')}
      canAttach
      onSend={sendDraft}
    />
  );
});

function Notice({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <ScreenFooter>
      <Text variant="caption" color="muted" align="center">
        {text}
      </Text>
      {children}
    </ScreenFooter>
  );
}

function BlockedNotice({ peer }: PeerProps): ReactElement {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <Notice text={t('chat.conversation.peerBlocked', { name: getFirstName(peer) })}>
      <Button
        label={t('chat.conversation.unblock')}
        variant="secondary"
        isLoading={unblockUser.isPending}
        onPress={() => unblockUser.mutate(peer)}
      />
    </Notice>
  );
}

function RequestNotice({ peer }: PeerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Notice text={t('chat.conversation.requestRequired', { name: getFirstName(peer) })}>
      <Button label={t('chat.conversation.sendRequest')} onPress={() => setIsSheetOpen(true)} />
      <SendRequestSheet profile={isSheetOpen ? peer : null} onClose={() => setIsSheetOpen(false)} />
    </Notice>
  );
}
