import type { AiTask } from '@wardroom/contracts/assistant';
import { Button, Row, Sheet, type IconGlyph } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ApiErrorCode } from '../../api/api-error';
import { useCopyText } from '../../shell/use-copy-text';
import { useAccount } from '../../account/use-account';
import { useLastValue } from '../../shell/use-last-value';
import { AiConsentSheet } from '../AiConsentSheet';
import { removeMarkdown } from '../markdown/plain-text';
import { AiTaskResult } from './AiTaskResult';
import { useAiTask } from './use-ai-task';

interface AiTaskSheetProps {
  /** Null closes the sheet. */
  task: AiTask | null;
  canWrite: boolean;
  onChangeTask: (task: AiTask | null) => void;
  /** Receives the result of `draft_reply` or `improve_draft`. */
  onAcceptDraft: (text: string) => void;
}

interface SheetAction {
  label: string;
  icon?: IconGlyph;
  onPress: () => void;
}

/** A retry would get the same error. */
const FINAL_ERROR_CODES: (ApiErrorCode | undefined)[] = [
  'ai_disabled',
  'ai_no_messages',
  'ai_unavailable',
  'assistant_limit_reached',
];

/** Requests the user's consent if it is missing, then runs `task` and shows its result. */
export function AiTaskSheet({
  task,
  canWrite,
  onChangeTask,
  onAcceptDraft,
}: AiTaskSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { hasAiConsent } = useAccount();
  const state = useAiTask(hasAiConsent ? task : null);
  const shownTask = useLastValue(task);
  if (!shownTask) return null;

  const needsConsent = !hasAiConsent || state.errorCode === 'ai_consent_required';
  const text = shownTask.kind === 'summarize' ? removeMarkdown(state.text) : state.text.trim();
  const closeSheet = (): void => onChangeTask(null);
  const restartTask = (): void => onChangeTask({ ...shownTask });

  function getSecondaryAction(): SheetAction {
    if (state.outcome === 'completed')
      return { label: t('chat.actions.copy'), icon: Copy, onPress: () => copyText(text) };
    return { label: t(state.outcome ? 'common.close' : 'common.cancel'), onPress: closeSheet };
  }

  function getPrimaryAction(): SheetAction | undefined {
    if (!task || !state.outcome || FINAL_ERROR_CODES.includes(state.errorCode)) return undefined;
    if (state.outcome !== 'completed') return { label: t('common.retry'), onPress: restartTask };
    if (task.kind === 'translate' || !canWrite)
      return { label: t('common.done'), onPress: closeSheet };
    if (task.kind !== 'summarize')
      return { label: t('chatAi.result.use'), onPress: () => onAcceptDraft(text) };
    return {
      label: t('chatAi.tasks.draft_reply.action'),
      onPress: () => onChangeTask({ kind: 'draft_reply', conversationId: task.conversationId }),
    };
  }

  const primaryAction = getPrimaryAction();
  return (
    <>
      <Sheet
        isOpen={task !== null && !needsConsent}
        label={t(`chatAi.tasks.${shownTask.kind}.title`)}
        onClose={closeSheet}
        footer={
          <Row gap="sm" style={styles.buttons}>
            <Button {...getSecondaryAction()} variant="secondary" style={styles.button} />
            {primaryAction && <Button {...primaryAction} style={styles.button} />}
          </Row>
        }
      >
        <AiTaskResult task={shownTask} state={state} />
      </Sheet>
      <AiConsentSheet
        isOpen={task !== null && needsConsent}
        // Without an `errorCode`, the change of `hasAiConsent` starts the task.
        onConsent={() => state.errorCode && restartTask()}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1 },
});
