import { zodResolver } from '@hookform/resolvers/zod';
import { GROUP_NAME_LENGTH, groupDetailsSchema } from '@wardroom/contracts/chat';
import { Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../../shell/FormSheet';
import { FormTextField } from '../../../shell/FormTextField';
import { useStoredForm } from '../../../shell/use-stored-form';
import type { ConversationDetails } from '../../local-conversation';
import { useRenameGroup } from '../use-change-group';

interface RenameGroupSheetProps {
  group: ConversationDetails;
  isOpen: boolean;
  onClose: () => void;
}

const storedFormSchema = z.object({ name: z.string() });

/** Only Cancel discards the typed name. It survives a tap on the backdrop. */
export function RenameGroupSheet({ group, isOpen, onClose }: RenameGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRenameGroup(group.id);
  const form = useForm({
    resolver: zodResolver(groupDetailsSchema),
    values: { name: group.name ?? '' },
  });
  useStoredForm(form, isOpen ? `groupName:${group.id}` : null, storedFormSchema);
  const submitForm = form.handleSubmit(details => {
    if (!mutation.isPending) mutation.mutate(details, { onSuccess: onClose });
  });

  return (
    <FormSheet
      isOpen={isOpen}
      label={t('groups.rename.title')}
      submitLabel={t('common.save')}
      mutation={mutation}
      onSubmit={() => void submitForm()}
      onCancel={() => form.reset()}
      onClose={onClose}
    >
      <Text role="heading" variant="title">
        {t('groups.rename.title')}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label={t('groups.name.label')}
        invalidMessage={t('common.invalidName', GROUP_NAME_LENGTH)}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
