import { MenuSheet } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMessage } from '../../chat';
import { useReportMessage } from '../../discovery/person/ReportSheet';
import { useCopyText } from '../../shell/use-copy-text';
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
  const { getReportItem, reportSheet } = useReportMessage();
  const message = useLastValue(selectedMessage ?? null);
  if (!message) return null;

  return (
    <>
      <MenuSheet
        isOpen={selectedMessage !== undefined}
        title={getFirstLine(message)}
        items={[
          {
            label: t('chat.actions.copy'),
            icon: Copy,
            onPress: () => copyText(getPlainText(message)),
          },
          getReportItem(message, getPlainText(message)),
        ]}
        onClose={onClose}
      />
      {reportSheet}
    </>
  );
}
