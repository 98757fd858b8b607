import type { AiTask } from '@wardroom/contracts/assistant';
import { canChangeSettings } from '@wardroom/contracts/chat';
import { IconButton, MenuSheet } from '@wardroom/design';
import List from 'lucide-react-native/icons/list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import PowerOff from 'lucide-react-native/icons/power-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import type { ConversationDetails } from '../../chat';
import { AiSettingSheet, type AiSettingChange } from './AiSetting';

interface AiMenuButtonProps {
  conversation: ConversationDetails;
  canWrite: boolean;
  onStartTask: (task: AiTask) => void;
}

export function AiMenuButton({
  conversation,
  canWrite,
  onStartTask,
}: AiMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const [openSheet, setOpenSheet] = useState<'menu' | AiSettingChange | null>(null);
  const { id: conversationId, aiEnabledAt } = conversation;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Sparkles}
        color={aiEnabledAt ? 'accentSecondary' : 'muted'}
        label={t('chatAi.title')}
        onPress={() => setOpenSheet(aiEnabledAt ? 'menu' : 'turnOn')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={t('chatAi.title')}
        message={t('chatAi.menuMessage')}
        items={[
          {
            label: t('chatAi.tasks.summarize.action'),
            icon: List,
            onPress: () => onStartTask({ kind: 'summarize', conversationId }),
          },
          canWrite && {
            label: t('chatAi.tasks.draft_reply.action'),
            icon: PencilLine,
            onPress: () => onStartTask({ kind: 'draft_reply', conversationId }),
          },
          canChangeSettings(conversation, userId) && {
            label: t('chatAi.turnOff.action'),
            icon: PowerOff,
            onPress: () => setOpenSheet('turnOff'),
          },
        ]}
        onClose={closeSheet}
      />
      <AiSettingSheet
        conversation={conversation}
        change={openSheet === 'menu' ? null : openSheet}
        onClose={closeSheet}
      />
    </>
  );
}
