import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  addGroupAdminEndpoint,
  addGroupMembersEndpoint,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
  setGroupPhotoEndpoint,
  type GroupDetails,
} from '@wardroom/contracts/chat';
import type { PublicProfile } from '@wardroom/contracts/common';
import { useShowToast } from '@wardroom/design';
import { hasErrorCode } from '../../api/api-error';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { getConversationTitle } from '../conversation-text';
import { runInBackground } from '../engine/context';
import type { ConversationDetails } from '../local-conversation';

const MEMBER_ENDPOINTS = { promote: addGroupAdminEndpoint, remove: removeGroupMemberEndpoint };

export interface MemberChange {
  type: keyof typeof MEMBER_ENDPOINTS;
  member: PublicProfile;
}

type GroupMutation<Input> = UseMutationResult<void, Error, Input>;

/** The returned function confirms a change and syncs the group, since the socket may be down. */
function useFinishChange(conversationId: string): (toastText: string) => void {
  const engine = useChatEngine();
  const showToast = useShowToast();
  return toastText => {
    engine.services.capabilities.playHaptic('success');
    showToast(toastText);
    runInBackground(engine, engine.sync.syncConversation(conversationId));
  };
}

export function useRenameGroup(conversationId: string): GroupMutation<GroupDetails> {
  const { api } = useServices();
  const finishChange = useFinishChange(conversationId);
  return useMutation({
    mutationFn: body => api.request(renameGroupEndpoint, { params: { conversationId }, body }),
    onSuccess: () => finishChange(i18n.t('groups.rename.done')),
  });
}

/** Takes the id of an uploaded avatar, or null. It shows its own failure. */
export function useSetGroupPhoto(conversationId: string): GroupMutation<string | null> {
  const { api } = useServices();
  const finishChange = useFinishChange(conversationId);
  return useMutation<void, Error, string | null>({
    mutationFn: avatarId =>
      api.request(setGroupPhotoEndpoint, { params: { conversationId }, body: { avatarId } }),
    onSuccess: (_result, avatarId) =>
      finishChange(i18n.t(avatarId ? 'groups.photo.saved' : 'groups.photo.removed')),
    onError: useShowError(),
  });
}

export function useAddGroupMembers(conversationId: string): GroupMutation<string[]> {
  const { api } = useServices();
  const finishChange = useFinishChange(conversationId);
  return useMutation({
    mutationFn: memberIds =>
      api.request(addGroupMembersEndpoint, { params: { conversationId }, body: { memberIds } }),
    onSuccess: (_result, memberIds) =>
      finishChange(i18n.t('groups.add.done', { count: memberIds.length })),
  });
}

export function useChangeGroupMember(conversationId: string): GroupMutation<MemberChange> {
  const { api } = useServices();
  const finishChange = useFinishChange(conversationId);
  return useMutation({
    mutationFn: ({ type, member }) =>
      api.request(MEMBER_ENDPOINTS[type], { params: { conversationId, userId: member.id } }),
    onSuccess: (_result, { type, member }) =>
      finishChange(i18n.t(`groups.changes.${type}.done`, { name: member.displayName })),
  });
}

export function useLeaveGroup(group: ConversationDetails): GroupMutation<void> {
  const conversationId = group.id;
  const { services, userId } = useChatEngine();
  const navigation = useNavigation();
  const finishChange = useFinishChange(conversationId);
  return useMutation({
    mutationFn: () =>
      services.api
        .request(removeGroupMemberEndpoint, { params: { conversationId, userId } })
        .catch((error: unknown) => {
          // The user is no longer a member, as after a lost response.
          if (!hasErrorCode(error, 'not_found')) throw error;
        }),
    // Not a callback of `mutate`, which is skipped when `conversation.updated` unmounts the caller.
    onSuccess() {
      navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
      const name = getConversationTitle(group, userId);
      finishChange(
        group.teamId ? i18n.t('teams.chat.left') : i18n.t('groups.leave.done', { name }),
      );
    },
  });
}
