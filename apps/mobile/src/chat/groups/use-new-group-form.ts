import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  createGroupEndpoint,
  groupDetailsSchema,
  type Conversation,
  type NewGroup,
} from '@wardroom/contracts/chat';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { creationAttemptSchema, useCreationAttempt } from '../../shell/use-creation-attempt';
import { useStoredForm } from '../../shell/use-stored-form';
import { useChatEngine } from '../ChatProvider';
import { memberSelectionSchema, storedSelectionSchema } from './member-selection';

const formSchema = groupDetailsSchema.extend({
  ...memberSelectionSchema.shape,
  isAiEnabled: z.boolean(),
  lastAttempt: creationAttemptSchema.optional(),
});

const storedFormSchema = formSchema.extend({ ...storedSelectionSchema.shape, name: z.string() });

interface NewGroupForm {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  mutation: UseMutationResult<Conversation, Error, NewGroup>;
  submitForm: () => Promise<void>;
}

export function useNewGroupForm(): NewGroupForm {
  const { services, conversations } = useChatEngine();
  const getNextAttempt = useCreationAttempt();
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
    const attempt = getNextAttempt(name, lastAttempt);
    form.setValue('lastAttempt', attempt);
    mutation.mutate({ ...attempt, memberIds: members, isAiEnabled });
  });
  return { form, mutation, submitForm };
}
