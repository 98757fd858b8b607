import { zodResolver } from '@hookform/resolvers/zod';
import { GROUP_MAX_MEMBER_COUNT } from '@wardroom/contracts/chat';
import { Button, Screen, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { MemberPicker } from '../chat/groups/contacts/MemberPicker';
import { memberSelectionSchema, storedSelectionSchema } from '../chat/groups/member-selection';
import { useAddGroupMembers } from '../chat/groups/use-change-group';
import { useConversation } from '../chat/use-conversations';
import { getOptionalErrorMessage } from '../i18n/error-message';
import type { ScreenProps } from './routes';
import { FormGuard } from '../shell/FormGuard';
import { ScreenHeader } from '../shell/ScreenHeader';
import { useStoredForm } from '../shell/use-stored-form';
import { InviteTeamButton } from '../teams/InviteTeamButton';

export function AddGroupMembersScreen({ route }: ScreenProps<'AddGroupMembers'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const group = useConversation(conversationId);
  const form = useForm({
    resolver: zodResolver(memberSelectionSchema),
    defaultValues: { members: [] },
  });
  useStoredForm(form, `groupMembers:${conversationId}`, storedSelectionSchema);
  const { field, fieldState } = useController({ control: form.control, name: 'members' });
  const addMembers = useAddGroupMembers(conversationId);
  const submitForm = form.handleSubmit(({ members }) => addMembers.mutate(members));
  if (!group) return <ConversationFallback conversationId={conversationId} />;

  const memberIds = group.members.map(({ id }) => id);
  return (
    <Screen>
      <ScreenHeader title={t('groups.add.title')} subtitle={group.name ?? undefined} />
      <FormGuard hasChanges={form.formState.isDirty} mutation={addMembers}>
        <MemberPicker
          members={field.value}
          onChangeMembers={field.onChange}
          emptyAction={<InviteTeamButton />}
          // A sync can precede the response, so those who are being added stay listed.
          excludedIds={memberIds.filter(id => !addMembers.variables?.includes(id))}
          maxCount={GROUP_MAX_MEMBER_COUNT - memberIds.length}
          error={
            fieldState.error
              ? t('groups.picker.required')
              : getOptionalErrorMessage(addMembers.error)
          }
          header={<Text color="muted">{t('groups.add.note')}</Text>}
        >
          <Button
            label={t('groups.add.submit', { count: field.value.length })}
            isLoading={addMembers.isPending}
            onPress={() => void submitForm()}
          />
        </MemberPicker>
      </FormGuard>
    </Screen>
  );
}
