import type { ReactElement } from 'react';
import { useChatEngine } from '../ChatProvider';
import type { LocalMessage } from '../local-message';
import { Bubble } from './Bubble';
import { InlineStatus } from './MessageStatus';
import { MessageText } from './MessageText';

interface TextBubbleProps {
  message: LocalMessage;
  /** Replaces the plain text. It ends with `statusSpacer`, which a pending message does not have. */
  renderText?: (statusSpacer?: ReactElement) => ReactElement;
  onLongPress?: () => void;
}

/** A message without an attachment, a quote or reactions. */
export function TextBubble({ message, renderText, onLongPress }: TextBubbleProps): ReactElement {
  const isOutgoing = message.senderId === useChatEngine().userId;

  function renderContent(): ReactElement {
    if (!renderText)
      return <MessageText message={message} isOutgoing={isOutgoing} onLongPress={onLongPress} />;
    if (message.state === 'pending') return renderText();
    return <InlineStatus message={message} isOutgoing={isOutgoing} renderText={renderText} />;
  }

  return (
    <Bubble isOutgoing={isOutgoing} onLongPress={onLongPress}>
      {renderContent()}
    </Bubble>
  );
}
