import type { MenuItem } from '@wardroom/design';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { ReportMessageSheet, type ReportedMessage } from '../../discovery/person/ReportSheet';
import type { LocalMessage } from '../local-message';

interface MessageReporting {
  /** `text` is the message as the sheet quotes it. */
  getReportItem: (message: LocalMessage, text?: string) => MenuItem | false;
  reportSheet: ReactElement;
}

export function useReportMessage(): MessageReporting {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const [message, setMessage] = useState<ReportedMessage | null>(null);
  return {
    getReportItem: ({ serverId, senderId, body }, text = body) =>
      serverId !== null &&
      senderId !== userId && {
        label: t('discovery.report.action'),
        icon: Flag,
        onPress: () => setMessage({ id: serverId, text, isAssistantReply: senderId === null }),
      },
    reportSheet: <ReportMessageSheet message={message} onClose={() => setMessage(null)} />,
  };
}
