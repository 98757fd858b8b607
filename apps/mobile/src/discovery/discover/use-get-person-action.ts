import { useNavigation } from '@react-navigation/native';
import type { PublicProfile } from '@wardroom/contracts/common';
import type { IconGlyph, Tone } from '@wardroom/design';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { i18n } from '../../i18n/i18n';
import { useContacts, useRequests } from '../use-relationships';

interface PersonAction {
  label: string;
  accessibilityLabel: string;
  icon: IconGlyph;
  tone: Tone;
  onPress: () => void;
}

/** Returns null while the user's own request to `profile` is pending. */
export type GetPersonAction = (profile: PublicProfile) => PersonAction | null;

const ACTION_STYLES = {
  message: { icon: MessageCircle, tone: 'muted' },
  viewRequest: { icon: Inbox, tone: 'success' },
  sendRequest: { icon: UserPlus, tone: 'accent' },
} as const;

function createAction(
  type: keyof typeof ACTION_STYLES,
  { displayName: name }: PublicProfile,
  onPress: () => void,
): PersonAction {
  return {
    ...ACTION_STYLES[type],
    label: i18n.t(`discovery.discover.actions.${type}.label`),
    accessibilityLabel: i18n.t(`discovery.discover.actions.${type}.accessibilityLabel`, { name }),
    onPress,
  };
}

export function useGetPersonAction(
  onSendRequest: (profile: PublicProfile) => void,
  onMessage: (peerId: string) => void,
): GetPersonAction {
  const navigation = useNavigation();
  const contacts = useContacts().data;
  const requests = useRequests().data;
  const showRequests = (): void => navigation.navigate('Requests');

  return profile => {
    if (contacts?.some(({ id }) => id === profile.id))
      return createAction('message', profile, () => onMessage(profile.id));
    if (requests?.incoming.some(({ peer }) => peer.id === profile.id))
      return createAction('viewRequest', profile, showRequests);
    if (requests?.outgoing.some(({ peer }) => peer.id === profile.id)) return null;
    return createAction('sendRequest', profile, () => onSendRequest(profile));
  };
}
