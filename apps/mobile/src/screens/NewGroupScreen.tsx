import { GROUP_MAX_MEMBER_COUNT, GROUP_NAME_LENGTH } from '@wardroom/contracts/chat';
import { Button, ListGroup, Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AiSwitchRow } from '../assistant/tasks/AiSetting';
import { useAiProviderName } from '../assistant/use-assistant-status';
import { MemberPicker } from '../chat/groups/contacts/MemberPicker';
import { useNewGroupForm } from '../chat/groups/use-new-group-form';
import { getOptionalErrorMessage } from '../i18n/error-message';
import type { ScreenProps } from './routes';
import { FormGuard } from '../shell/FormGuard';
import { FormTextField } from '../shell/FormTextField';
import { ScreenHeader } from '../shell/ScreenHeader';
import { InviteTeamButton } from '../teams/InviteTeamButton';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useNewGroupForm();
  const { field, fieldState } = useController({ control: form.control, name: 'members' });
  const { field: aiField } = useController({ control: form.control, name: 'isAiEnabled' });
  const providerName = useAiProviderName();

  function openGroup(): void {
    if (mutation.data) navigation.replace('Conversation', { conversationId: mutation.data.id });
  }

  return (
    <Screen>
      <ScreenHeader title={t('chat.list.newGroup')} />
      <FormGuard hasChanges={form.formState.isDirty} mutation={mutation} onSaved={openGroup}>
        <MemberPicker
          members={field.value}
          onChangeMembers={field.onChange}
          emptyAction={<InviteTeamButton />}
          maxCount={GROUP_MAX_MEMBER_COUNT - 1}
          error={
            fieldState.error ? t('groups.picker.required') : getOptionalErrorMessage(mutation.error)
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
            isLoading={mutation.isPending}
            onPress={() => void submitForm()}
          />
        </MemberPicker>
      </FormGuard>
    </Screen>
  );
}
