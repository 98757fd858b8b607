import { useMutation } from '@tanstack/react-query';
import {
  applyPreferenceUpdate,
  conversationPreferencesSchema,
  isMuted,
  updateConversationPreferencesEndpoint,
  type ConversationPreferences,
  type PreferenceUpdate,
} from '@wardroom/contracts/chat';
import { useShowToast, type IconGlyph } from '@wardroom/design';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { runInBackground } from '../engine/context';
import { updateConversation } from '../engine/update-conversation';
import {
  getLastSentAtMs,
  isArchivedConversation,
  type LocalConversation,
} from '../local-conversation';
import { MuteSheet } from './MuteSheet';

export interface ConversationAction {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

interface PreferenceActions extends Record<'pin' | 'mute' | 'archive', ConversationAction> {
  /** Render it: `mute` opens it. */
  muteSheet: ReactElement;
}

/** Shows a change at once, and reverts it when the request fails. */
function useUpdatePreferences(conversationId: string): (update: PreferenceUpdate) => void {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const { api, capabilities } = engine.services;
  const showToast = useShowToast();
  const showError = useShowError();

  const { mutate } = useMutation({
    async onMutate(update: PreferenceUpdate) {
      let previous: ConversationPreferences | undefined;
      await updateConversation(engine, conversationId, stored => {
        previous = conversationPreferencesSchema.parse(stored);
        const nowMs = capabilities.clock.now();
        const fields = applyPreferenceUpdate(stored, update, getLastSentAtMs(stored), nowMs);
        // Without a hash, the next sync takes the server's values, whatever becomes of the request.
        return { fields: { ...fields, detailsHash: '' } };
      });
      return previous;
    },
    mutationFn: (body: PreferenceUpdate) =>
      api.request(updateConversationPreferencesEndpoint, { params: { conversationId }, body }),
    onSuccess(_result, { isArchived }, previous) {
      // Archiving unpins, so Undo restores the pin.
      const onPress = (): void => mutate({ isArchived: false, isPinned: previous?.isPinned });
      const undo = { label: t('common.undo'), onPress };
      if (isArchived) showToast(t('conversations.archive.done'), 'success', undo);
      if (isArchived === false) showToast(t('conversations.archive.undone'));
    },
    async onError(error, _update, previous) {
      await updateConversation(engine, conversationId, () => ({
        fields: { ...previous, detailsHash: '' },
      }));
      showError(error);
    },
    onSettled: () => runInBackground(engine, engine.sync.syncConversation(conversationId)),
  });
  return mutate;
}

/** Key the calling component by the conversation's id, so that Undo applies to the same one. */
export function usePreferenceActions(conversation: LocalConversation): PreferenceActions {
  const { t } = useTranslation();
  const nowMs = useChatEngine().services.capabilities.clock.now();
  const updatePreferences = useUpdatePreferences(conversation.id);
  const [isMuting, setIsMuting] = useState(false);

  function createAction(
    label: string,
    icon: IconGlyph,
    update: PreferenceUpdate,
  ): ConversationAction {
    return { label, icon, onPress: () => updatePreferences(update) };
  }

  return {
    pin: conversation.isPinned
      ? createAction(t('conversations.pin.undo'), PinOff, { isPinned: false })
      : createAction(t('conversations.pin.action'), Pin, { isPinned: true }),
    mute: isMuted(conversation, nowMs)
      ? createAction(t('conversations.mute.undo'), Bell, { mutedUntil: null })
      : { label: t('conversations.mute.action'), icon: BellOff, onPress: () => setIsMuting(true) },
    archive: isArchivedConversation(conversation, nowMs)
      ? createAction(t('conversations.archive.undo'), ArchiveRestore, { isArchived: false })
      : createAction(t('conversations.archive.action'), Archive, { isArchived: true }),
    muteSheet: (
      <MuteSheet
        conversation={conversation}
        isOpen={isMuting}
        onMute={mutedUntil => updatePreferences({ mutedUntil })}
        onClose={() => setIsMuting(false)}
      />
    ),
  };
}
