import type { PublicProfile } from '@wardroom/contracts/common';
import {
  reportMessageEndpoint,
  reportUserEndpoint,
  type ReportDetails,
} from '@wardroom/contracts/discovery';
import { ListGroup, spacing, SwitchRow, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { useLastValue } from '../../shell/use-last-value';
import { ReportForm } from './ReportForm';

interface ReportSheetProps {
  profile: PublicProfile;
  isOpen: boolean;
  onClose: () => void;
}

export interface ReportedMessage {
  id: string;
  text: string;
  isAssistantReply: boolean;
}

interface ReportMessageSheetProps {
  /** Null closes the sheet. */
  message: ReportedMessage | null;
  onClose: () => void;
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

export function ReportMessageSheet({
  message,
  onClose,
}: ReportMessageSheetProps): ReactElement | null {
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
            {text.replace(/\s+/g, ' ')}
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
