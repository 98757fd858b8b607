import { useNavigation } from '@react-navigation/native';
import { decodeEmail } from '@wardroom/contracts/common';
import { Column, Icon, MediaObject, PressableCard, Row, Text } from '@wardroom/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../../attachments/UserAvatar';
import { useAccount } from '../use-account';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <PressableCard
      accessibilityHint={t('account.profile.title')}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Row gap="md">
        <Column isFlexible>
          <MediaObject gap="md" leading={<UserAvatar profile={account} size={56} />}>
            <Text variant="heading" numberOfLines={2}>
              {account.displayName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {decodeEmail(account.email)}
            </Text>
          </MediaObject>
        </Column>
        <Icon glyph={ChevronRight} size={18} color="muted" />
      </Row>
    </PressableCard>
  );
}
