import { MenuSheet } from '@wardroom/design';
import { memo, type ReactElement } from 'react';
import { useAccount } from '../../account/use-account';
import { useLastValue } from '../../shell/use-last-value';
import { getConversationTitle } from '../conversation-text';
import type { LocalConversation } from '../local-conversation';
import { usePreferenceActions } from '../preferences/use-preference-actions';

interface ConversationMenuProps {
  /** The menu is open while it is set. */
  conversation: LocalConversation | null;
  onClose: () => void;
}

interface ActionMenuProps {
  conversation: LocalConversation;
  isOpen: boolean;
  onClose: () => void;
}

export const ConversationMenu = memo(function ConversationMenu({
  conversation,
  onClose,
}: ConversationMenuProps): ReactElement | null {
  const lastConversation = useLastValue(conversation);
  if (!lastConversation) return null;
  return (
    <ActionMenu
      key={lastConversation.id}
      conversation={lastConversation}
      isOpen={conversation !== null}
      onClose={onClose}
    />
  );
});

function ActionMenu({ conversation, ...sheetProps }: ActionMenuProps): ReactElement {
  const { pin, mute, archive, muteSheet } = usePreferenceActions(conversation);
  const title = getConversationTitle(conversation, useAccount().id);
  return (
    <>
      <MenuSheet {...sheetProps} title={title} items={[pin, mute, archive]} />
      {muteSheet}
    </>
  );
}
