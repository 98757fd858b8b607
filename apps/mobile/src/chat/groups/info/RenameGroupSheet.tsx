import { zodResolver } from '@hookform/resolvers/zod';
import { GROUP_NAME_LENGTH, groupDetailsSchema } from '@wardroom/contracts/chat';
import { Button, Sheet, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../../i18n/error-message';
import { FormTextField } from '../../../shell/FormTextField';
import type { ConversationDetails } from '../../local-conversation';
import { useRenameGroup } from '../use-change-group';

interface RenameGroupSheetProps {
  group: ConversationDetails;
  isOpen: boolean;
  onClose: () => void;
}

/** Only Cancel discards the typed name. It survives a tap on the backdrop. */
export function RenameGroupSheet({ group, isOpen, onClose }: RenameGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRenameGroup(group.id);
  const form = useForm({
    resolver: zodResolver(groupDetailsSchema),
    values: { name: group.name ?? '' },
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function cancelEditing(): void {
    form.reset();
    closeSheet();
  }

  const submitForm = form.handleSubmit(details => {
    if (!mutation.isPending) mutation.mutate(details, { onSuccess: onClose });
  });

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} label={t('groups.rename.title')}>
      <Text role="heading" variant="title">
        {t('groups.rename.title')}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label={t('groups.name.label')}
        invalidMessage={t('common.invalidName', GROUP_NAME_LENGTH)}
        error={getOptionalErrorMessage(mutation.error)}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('common.save')}
        isLoading={mutation.isPending}
        onPress={() => void submitForm()}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={cancelEditing} />
    </Sheet>
  );
}
