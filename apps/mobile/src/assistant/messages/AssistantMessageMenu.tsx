import { MenuSheet } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMessage } from '../../chat/local-message';
import { useCopyText } from '../../chat/messages/use-copy-text';
import { ReportMessageSheet, type ReportedMessage } from '../../discovery/person/ReportSheet';
import { useLastValue } from '../../shell/use-last-value';
import { getFirstLine, getPlainText } from '../markdown/plain-text';

interface AssistantMessageMenuProps {
  /** Undefined closes the menu. */
  message: LocalMessage | undefined;
  onClose: () => void;
}

export function AssistantMessageMenu({
  message: selectedMessage,
  onClose,
}: AssistantMessageMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [reportedMessage, setReportedMessage] = useState<ReportedMessage | null>(null);
  const message = useLastValue(selectedMessage ?? null);
  if (!message) return null;
  const { serverId, senderId } = message;

  return (
    <>
      <MenuSheet
        isOpen={selectedMessage !== undefined}
        title={t('chat.actions.title')}
        message={getFirstLine(message)}
        items={[
          {
            label: t('chat.actions.copy'),
            icon: Copy,
            onPress: () => copyText(getPlainText(message)),
          },
          senderId === null &&
            serverId !== null && {
              label: t('discovery.report.action'),
              icon: Flag,
              onPress: () =>
                setReportedMessage({ id: serverId, text: getPlainText(message), sender: null }),
            },
        ]}
        onClose={onClose}
      />
      <ReportMessageSheet message={reportedMessage} onClose={() => setReportedMessage(null)} />
    </>
  );
}
