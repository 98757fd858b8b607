import { useNavigation } from '@react-navigation/native';
import { createThemedStyles, IconButton } from '@wardroom/design';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { getConversationTitle } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import type { ConversationDetails } from '../local-conversation';

interface ConversationHeaderProps {
  conversation: ConversationDetails;
}

export function ConversationHeader({ conversation }: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const isGroup = conversation.kind === 'group';
  const memberCount = t('members.count', { count: conversation.members.length });
  const hasDetails = conversation.sendPermission !== 'removed';

  function openDetails(): void {
    navigation.navigate('ConversationInfo', { conversationId: conversation.id });
  }

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={getConversationTitle(conversation, userId)}
        subtitle={isGroup && hasDetails ? memberCount : undefined}
        leading={<ConversationAvatar conversation={conversation} size={36} />}
        onPressTitle={hasDetails ? openDetails : undefined}
      >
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
