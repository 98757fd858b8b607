import { zodResolver } from '@hookform/resolvers/zod';
import { GROUP_MAX_MEMBER_COUNT, GROUP_NAME_LENGTH } from '@wardroom/contracts/chat';
import { Button, ListGroup, Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AiSwitchRow } from '../assistant/tasks/AiSetting';
import { useAiProviderName } from '../assistant/use-assistant-status';
import { MemberPicker } from '../chat/groups/contacts/MemberPicker';
import { newGroupFormSchema, storedNewGroupSchema } from '../chat/groups/form-schemas';
import { useCreateGroup } from '../chat/groups/use-change-group';
import { getOptionalErrorMessage } from '../i18n/error-message';
import type { ScreenProps } from './routes';
import { FormGuard } from '../shell/FormGuard';
import { FormTextField } from '../shell/FormTextField';
import { ScreenHeader } from '../shell/ScreenHeader';
import { useStoredForm } from '../shell/use-stored-form';
import { InviteTeamButton } from '../teams/InviteTeamButton';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(newGroupFormSchema),
    defaultValues: { name: '', members: [], isAiEnabled: false },
  });
  useStoredForm(form, 'newGroup', storedNewGroupSchema);
  const { field, fieldState } = useController({ control: form.control, name: 'members' });
  const { field: aiField } = useController({ control: form.control, name: 'isAiEnabled' });
  const providerName = useAiProviderName();
  const createGroup = useCreateGroup();
  const submitForm = form.handleSubmit(({ members, ...fields }) =>
    createGroup.mutate({ ...fields, memberIds: members }),
  );

  function openGroup(): void {
    if (createGroup.data)
      navigation.replace('Conversation', { conversationId: createGroup.data.id });
  }

  return (
    <Screen>
      <ScreenHeader title={t('chat.list.newGroup')} />
      <FormGuard hasChanges={form.formState.isDirty} mutation={createGroup} onSaved={openGroup}>
        <MemberPicker
          members={field.value}
          onChangeMembers={field.onChange}
          emptyAction={<InviteTeamButton />}
          maxCount={GROUP_MAX_MEMBER_COUNT - 1}
          error={
            fieldState.error
              ? t('groups.picker.required')
              : getOptionalErrorMessage(createGroup.error)
          }
          header={
            <>
              <FormTextField
                control={form.control}
                name="name"
                label={t('groups.name.label')}
                placeholder={t('groups.name.placeholder')}
                invalidMessage={t('common.invalidName', GROUP_NAME_LENGTH)}
                autoComplete="off"
                returnKeyType="done"
              />
              {providerName && (
                <ListGroup>
                  <AiSwitchRow
                    isOn={aiField.value}
                    subtitle={
                      aiField.value ? t('chatAi.newGroupNotice', { providerName }) : undefined
                    }
                    onChange={aiField.onChange}
                  />
                </ListGroup>
              )}
            </>
          }
        >
          <Button
            label={t('groups.create')}
            isLoading={createGroup.isPending}
            onPress={() => void submitForm()}
          />
        </MemberPicker>
      </FormGuard>
    </Screen>
  );
}
