import { useNavigation } from '@react-navigation/native';
import { createThemedStyles, IconButton } from '@wardroom/design';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { getConversationTitle } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import type { ConversationDetails } from '../local-conversation';
import { useTypingText } from './use-typing';

interface ConversationHeaderProps {
  conversation: ConversationDetails;
  /** Buttons before the info button. */
  children?: ReactNode;
}

export function ConversationHeader({
  conversation,
  children,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const isGroup = conversation.kind === 'group';
  const memberCount = t('members.count', { count: conversation.members.length });
  const groupSummary = conversation.teamId
    ? t('teams.chat.subtitle', { members: memberCount })
    : memberCount;
  const typingText = useTypingText(conversation);
  const hasDetails = conversation.sendPermission !== 'removed';

  function openDetails(): void {
    navigation.navigate('ConversationInfo', { conversationId: conversation.id });
  }

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={getConversationTitle(conversation, userId)}
        subtitle={typingText ?? (isGroup && hasDetails ? groupSummary : undefined)}
        leading={<ConversationAvatar conversation={conversation} size={36} />}
        onPressTitle={hasDetails ? openDetails : undefined}
      >
        {children}
        {hasDetails && (
          <IconButton
            icon={Info}
            label={t(isGroup ? 'chat.conversation.groupInfo' : 'chat.conversation.contactInfo')}
            onPress={openDetails}
          />
        )}
      </ScreenHeader>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
