import type { PublicProfile } from '@wardroom/contracts/common';
import {
  reportMessageEndpoint,
  reportUserEndpoint,
  type ReportDetails,
} from '@wardroom/contracts/discovery';
import { ListGroup, spacing, SwitchRow, Text, type MenuItem } from '@wardroom/design';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/use-account';
import { useServices } from '../../services/context';
import { useLastValue } from '../../shell/use-last-value';
import { ReportForm } from './ReportForm';

interface ReportSheetProps {
  profile: PublicProfile;
  isOpen: boolean;
  onClose: () => void;
}

interface ReportedMessage {
  id: string;
  text: string;
  isAssistantReply: boolean;
}

interface ReportMessageSheetProps {
  /** Null closes the sheet. */
  message: ReportedMessage | null;
  onClose: () => void;
}

interface MessageReporting {
  /** `text` is the message as the sheet quotes it. */
  getReportItem: (
    message: { serverId: string | null; senderId: string | null; body: string },
    text?: string,
  ) => MenuItem | false;
  reportSheet: ReactElement;
}

const PERSON_REASONS: ReportDetails['reason'][] = ['spam', 'harassment', 'impersonation', 'other'];
const REPLY_REASONS: ReportDetails['reason'][] = ['harmful', 'inaccurate', 'other'];

export function ReportSheet({ profile, ...sheetProps }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { id: reportedId, displayName: name } = profile;
  return (
    <ReportForm
      {...sheetProps}
      subjectId={reportedId}
      title={t('discovery.report.title', { name })}
      message={t('discovery.report.message', { name })}
      reasons={PERSON_REASONS}
      commentPlaceholder={t('discovery.report.placeholder')}
      sendReport={details => api.request(reportUserEndpoint, { body: { ...details, reportedId } })}
    />
  );
}

function ReportMessageSheet({ message, onClose }: ReportMessageSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useServices();
  const [includesText, setIncludesText] = useState(true);
  const shownMessage = useLastValue(message);
  if (!shownMessage) return null;
  const { id: messageId, text, isAssistantReply } = shownMessage;
  const key = `discovery.report.${isAssistantReply ? 'ofReply' : 'ofMessage'}` as const;

  return (
    <ReportForm
      key={messageId}
      subjectId={messageId}
      isOpen={message !== null}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      reasons={isAssistantReply ? REPLY_REASONS : PERSON_REASONS}
      sendReport={details =>
        api.request(reportMessageEndpoint, {
          params: { messageId },
          body: { ...details, includesText },
        })
      }
      onClose={onClose}
    >
      {text !== '' && (
        <ListGroup>
          <Text color="muted" numberOfLines={3} style={styles.quote}>
            {text.replace(/\n+/g, '\n')}
          </Text>
          <SwitchRow
            title={t('discovery.report.includeText')}
            isOn={includesText}
            onChange={setIncludesText}
          />
        </ListGroup>
      )}
    </ReportForm>
  );
}

const styles = StyleSheet.create({ quote: { marginVertical: spacing.md } });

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
