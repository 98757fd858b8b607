import { useNavigation } from '@react-navigation/native';
import type { PublicProfile } from '@wardroom/contracts/common';
import type { ChatRequest } from '@wardroom/contracts/discovery';
import { Button, FooterNote, ScreenFooter } from '@wardroom/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { SendRequestSheet } from '../../discovery/SendRequestSheet';
import { useUnblockUser } from '../../discovery/use-blocks';
import { useRequests } from '../../discovery/use-relationships';
import { useChatEngine } from '../ChatProvider';
import { runInBackground } from '../engine/context';
import { removeConversation } from '../engine/save-conversations';

interface ComposerNoticeProps {
  text: string;
  children?: ReactNode;
}

interface PeerProps {
  peer: PublicProfile;
}

/** Replaces the composer with the reason that the user cannot write. */
export function ComposerNotice({ text, children }: ComposerNoticeProps): ReactElement {
  return (
    <ScreenFooter>
      <FooterNote hint={text} />
      {children}
    </ScreenFooter>
  );
}

export function BlockedNotice({ peer }: PeerProps): ReactElement {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <ComposerNotice text={t('chat.conversation.peerBlocked', { name: getDisplayName(peer) })}>
      <Button
        label={t('discovery.unblock.action')}
        variant="secondary"
        isLoading={unblockUser.isPending}
        onPress={() => unblockUser.mutate(peer)}
      />
    </ComposerNotice>
  );
}

export function RequestNotice({ peer }: PeerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useRequests().data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getDisplayName(peer);
  const isWithPeer = (request: ChatRequest): boolean => request.peer.id === peer.id;

  if (requests?.incoming.some(isWithPeer)) {
    return (
      <ComposerNotice text={t('chat.conversation.requestReceived', { name })}>
        <Button
          label={t('chat.conversation.viewRequest')}
          onPress={() => navigation.navigate('Requests')}
        />
      </ComposerNotice>
    );
  }
  if (requests?.outgoing.some(isWithPeer) && !isSheetOpen) {
    return <ComposerNotice text={t('chat.conversation.requestPending', { name })} />;
  }
  return (
    <ComposerNotice text={t('chat.conversation.requestRequired', { name })}>
      <Button label={t('discovery.send.title')} onPress={() => setIsSheetOpen(true)} />
      <SendRequestSheet profile={isSheetOpen ? peer : null} onClose={() => setIsSheetOpen(false)} />
    </ComposerNotice>
  );
}

export function RemovedNotice({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useChatEngine();

  function deleteChat(): void {
    navigation.goBack();
    runInBackground(engine, removeConversation(engine, conversationId, { keepsUnsent: false }));
  }

  return (
    <ComposerNotice text={t('chat.conversation.removed')}>
      <Button label={t('chat.conversation.deleteChat')} variant="secondary" onPress={deleteChat} />
    </ComposerNotice>
  );
}
