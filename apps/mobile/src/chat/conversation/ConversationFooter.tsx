import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import { Composer } from '../composer/Composer';
import type { Draft } from '../draft';
import { runInBackground } from '../engine/context';
import { enqueueDraft } from '../engine/unsent-messages';
import { findPeer, type ConversationDetails } from '../local-conversation';
import { requestPermissionOnce } from '../../notifications/permission';
import { useChatEngine } from '../use-chat-engine';
import { BlockedNotice, ComposerNotice, RequestNotice } from './ComposerNotices';

interface ConversationFooterProps {
  conversation: ConversationDetails;
  onMessageWritten: () => void;
}

/** The composer, or the reason that the user cannot write here. */
export function ConversationFooter({
  conversation,
  onMessageWritten,
}: ConversationFooterProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const blockedUserIds = useBlockedUserIds();
  const peer = findPeer(conversation, engine.userId);
  const { id, sendPermission } = conversation;

  async function sendDraft(draft: Draft): Promise<boolean> {
    await enqueueDraft(engine, id, draft);
    onMessageWritten();
    // Someone who has just written expects a reply, so the reason for the prompt is evident.
    runInBackground(engine, requestPermissionOnce(engine.services));
    return true;
  }

  if (sendPermission === 'peer_deleted')
    return <ComposerNotice text={t('chat.conversation.peerDeleted')} />;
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
}
