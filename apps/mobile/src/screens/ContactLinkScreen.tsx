import { useNavigation } from '@react-navigation/native';
import type { PublicProfile } from '@wardroom/contracts/common';
import type { ProfileWithBio } from '@wardroom/contracts/discovery';
import { Button, EmptyState, FooterNote, Screen, ScreenBody, ScreenFooter } from '@wardroom/design';
import QrCode from 'lucide-react-native/icons/qr-code';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../account/use-account';
import { hasErrorCode } from '../api/api-error';
import { UserAvatar } from '../attachments/UserAvatar';
import { BlockedNotice } from '../chat/conversation/ComposerNotices';
import { useOpenDirectConversation } from '../chat/use-open-direct-conversation';
import { useLinkOwner } from '../discovery/contact-link/use-contact-link';
import { useGetPersonAction } from '../discovery/discover/use-get-person-action';
import { DiscoverPeopleButton } from '../discovery/DiscoverPeopleButton';
import { ProfileSummary } from '../discovery/person/ProfileSummary';
import { SendRequestSheet } from '../discovery/SendRequestSheet';
import { useBlockedUserIds } from '../discovery/use-blocks';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

interface LinkOwnerProps {
  owner: ProfileWithBio;
  token: string;
}

/** Opens from another person's contact link. */
export function ContactLinkScreen({ route }: ScreenProps<'ContactLink'>): ReactElement {
  const { t } = useTranslation();
  const { token } = route.params;
  const query = useLinkOwner(token);

  function renderContent(): ReactElement {
    if (hasErrorCode(query.error, 'contact_link_invalid')) {
      return (
        <EmptyState
          icon={Unlink}
          tone="muted"
          title={t('discovery.contactLink.invalidTitle')}
          message={t('errors.contact_link_invalid')}
        >
          <DiscoverPeopleButton />
        </EmptyState>
      );
    }
    return query.data ? (
      <LinkOwner owner={query.data} token={token} />
    ) : (
      <QueryFallback query={query} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('discovery.contactLink.openedTitle')} />
      {renderContent()}
    </Screen>
  );
}

function LinkOwner({ owner, token }: LinkOwnerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [recipient, setRecipient] = useState<PublicProfile | null>(null);
  const getPersonAction = useGetPersonAction(
    setRecipient,
    useOpenDirectConversation('replace').mutate,
  );
  const isOwnLink = owner.id === useAccount().id;
  const isBlocked = useBlockedUserIds().has(owner.id);
  const action = isOwnLink ? null : getPersonAction(owner);
  const hint = t(isOwnLink ? 'discovery.contactLink.ownLink' : 'discovery.discover.requestPending');
  return (
    <>
      <ScreenBody contentContainerStyle={styles.body}>
        <ProfileSummary
          avatar={<UserAvatar profile={owner} size={112} />}
          name={owner.displayName}
          bio={owner.bio}
        />
      </ScreenBody>
      {isBlocked ? (
        <BlockedNotice peer={owner} />
      ) : (
        <ScreenFooter>
          {action ? (
            <Button icon={action.icon} label={action.label} onPress={action.onPress} />
          ) : (
            <FooterNote hint={hint} />
          )}
          {isOwnLink && (
            <Button
              icon={QrCode}
              label={t('discovery.contactLink.shareOwnLink')}
              onPress={() => navigation.navigate('MyContactLink')}
            />
          )}
        </ScreenFooter>
      )}
      <SendRequestSheet
        profile={recipient}
        contactToken={token}
        onClose={() => setRecipient(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: 'center' } });
