import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import { requestPermissionOnce } from '../../notifications/permission';
import { useChatEngine } from '../ChatProvider';
import { Composer, type ComposerHandle } from '../composer/Composer';
import type { Draft } from '../draft';
import { runInBackground } from '../engine/context';
import { enqueueDraft } from '../engine/unsent-messages';
import { findPeer, type ConversationDetails } from '../local-conversation';
import { BlockedNotice, ComposerNotice, RemovedNotice, RequestNotice } from './ComposerNotices';
import { useTypingReporter } from './use-typing';

interface ConversationFooterProps {
  conversation: ConversationDetails;
  composerRef: Ref<ComposerHandle>;
  /** Drawn between the composer's field and Send. */
  renderAccessory?: (text: string) => ReactNode;
  onMessageEnqueued: () => void;
}

/** The composer, or the reason that the user cannot write here. */
export function ConversationFooter({
  conversation,
  composerRef,
  renderAccessory,
  onMessageEnqueued,
}: ConversationFooterProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const blockedUserIds = useBlockedUserIds();
  const peer = findPeer(conversation, engine.userId);
  const { id, sendPermission, expiryDays } = conversation;
  const { reportTyping, resetTyping } = useTypingReporter(id);

  async function sendDraft(draft: Draft): Promise<boolean> {
    await enqueueDraft(engine, id, draft);
    resetTyping();
    onMessageEnqueued();
    // Requests notification permission after a send, when the user expects a reply.
    runInBackground(engine, requestPermissionOnce(engine.services));
    return true;
  }

  if (sendPermission === 'removed') return <RemovedNotice conversationId={id} />;
  if (sendPermission === 'peer_deleted')
    return <ComposerNotice text={t('chat.conversation.peerDeleted')} />;
  if (peer && blockedUserIds.has(peer.id)) return <BlockedNotice peer={peer} />;
  if (peer && sendPermission === 'request_required') return <RequestNotice peer={peer} />;
  return (
    <Composer
      ref={composerRef}
      draftKey={id}
      placeholder={
        expiryDays
          ? t('chat.composer.expiringPlaceholder', { count: expiryDays })
          : t('chat.composer.placeholder')
      }
      conversation={conversation}
      renderAccessory={renderAccessory}
      onType={reportTyping}
      onSend={sendDraft}
    />
  );
}
