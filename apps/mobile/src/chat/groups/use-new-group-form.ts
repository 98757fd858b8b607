import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  createGroupEndpoint,
  groupDetailsSchema,
  type Conversation,
  type NewGroup,
} from '@wardroom/contracts/chat';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useStoredForm } from '../../shell/use-stored-form';
import { useChatEngine } from '../ChatProvider';
import { memberSelectionSchema, storedSelectionSchema } from './member-selection';

/** The group of the last request, which the server may have created. */
const lastAttemptSchema = z.object({ id: z.string(), name: z.string() }).optional();

const formSchema = groupDetailsSchema.extend({
  ...memberSelectionSchema.shape,
  isAiEnabled: z.boolean(),
  lastAttempt: lastAttemptSchema,
});

const storedFormSchema = formSchema.extend({ ...storedSelectionSchema.shape, name: z.string() });

interface NewGroupForm {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  mutation: UseMutationResult<Conversation, Error, NewGroup>;
  submitForm: () => Promise<void>;
}

/** A retry repeats the group's id, so a lost response or a restart creates no second group. */
export function useNewGroupForm(): NewGroupForm {
  const { services, conversations } = useChatEngine();
  const [newId] = useState(() => generateUuid());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', members: [], isAiEnabled: false },
  });
  // A form whose group exists is finished, and is not restored.
  const unfinishedFormSchema = useMemo(
    () =>
      storedFormSchema.refine(
        ({ lastAttempt }) => !conversations.getValue()?.some(({ id }) => id === lastAttempt?.id),
      ),
    [conversations],
  );
  useStoredForm(form, 'newGroup', unfinishedFormSchema);
  const mutation = useMutation({
    mutationFn: (body: NewGroup) => services.api.request(createGroupEndpoint, { body }),
    onSuccess: () => services.capabilities.playHaptic('success'),
  });

  const submitForm = form.handleSubmit(({ name, members, isAiEnabled, lastAttempt }) => {
    // After a restart, another name means another group. The restored id would rename the first.
    const id = lastAttempt?.name === name ? lastAttempt.id : newId;
    form.setValue('lastAttempt', { id, name });
    mutation.mutate({ id, name, memberIds: members, isAiEnabled });
  });
  return { form, mutation, submitForm };
}
