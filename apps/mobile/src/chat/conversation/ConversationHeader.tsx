import { useNavigation } from '@react-navigation/native';
import { createThemedStyles, IconButton } from '@wardroom/design';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { PersonSheet } from '../../discovery/PersonSheet';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { getConversationTitle } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import { findPeer, type ConversationDetails } from '../local-conversation';

interface ConversationHeaderProps {
  conversation: ConversationDetails;
}

export function ConversationHeader({ conversation }: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const isGroup = conversation.kind === 'group';
  const peer = findPeer(conversation, userId);
  const memberCount = t('members.count', { count: conversation.members.length });
  const hasDetails = conversation.sendPermission !== 'peer_deleted';

  function openDetails(): void {
    if (isGroup) navigation.navigate('GroupInfo', { conversationId: conversation.id });
    else setIsProfileOpen(true);
  }

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={getConversationTitle(conversation, userId)}
        subtitle={isGroup ? memberCount : undefined}
        leading={<ConversationAvatar conversation={conversation} size={36} />}
        onPressTitle={hasDetails ? openDetails : undefined}
      >
        {hasDetails && (
          <IconButton
            icon={Info}
            label={t(isGroup ? 'chat.conversation.groupInfo' : 'chat.conversation.profile')}
            onPress={openDetails}
          />
        )}
      </ScreenHeader>
      <PersonSheet
        profile={isProfileOpen && peer ? peer : null}
        onClose={() => setIsProfileOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
