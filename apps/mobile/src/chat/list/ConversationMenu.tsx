import { MenuSheet } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/use-account';
import { getConversationTitle } from '../conversation-text';
import type { LocalConversation } from '../local-conversation';
import { usePreferenceActions } from '../preferences/use-preference-actions';

interface ConversationMenuProps {
  conversation: LocalConversation;
  isOpen: boolean;
  onClose: () => void;
}

export function ConversationMenu({
  conversation,
  ...sheetProps
}: ConversationMenuProps): ReactElement {
  const { pin, mute, archive, muteSheet } = usePreferenceActions(conversation);
  const title = getConversationTitle(conversation, useAccount().id);
  return (
    <>
      <MenuSheet {...sheetProps} title={title} items={[pin, mute, archive]} />
      {muteSheet}
    </>
  );
}
