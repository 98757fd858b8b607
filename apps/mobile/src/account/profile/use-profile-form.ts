import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@wardroom/contracts/account';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useStoredForm } from '../../shell/use-stored-form';
import { useAccount, useUpdateAccount } from '../use-account';

const formSchema = profileSchema.extend({ discoverable: z.boolean() });
export type ProfileValues = z.infer<typeof formSchema>;

const storedFormSchema = formSchema.extend({ displayName: z.string() }).partial();

interface ProfileForm {
  control: Control<ProfileValues>;
  hasChanges: boolean;
  mutation: ReturnType<typeof useUpdateAccount>;
  submitForm: () => void;
}

/** Saves only the fields that the user changed, which keeps another device's changes. */
export function useProfileForm(suggestedName?: string): ProfileForm {
  const [initialProfile] = useState(useAccount());
  const { displayName, avatarId, discoverable } = initialProfile;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: suggestedName ?? displayName, avatarId, discoverable },
  });
  const mutation = useUpdateAccount();
  useStoredForm(form, 'profile', storedFormSchema, { storesOnlyChanges: true });

  function saveProfile(profile: ProfileValues): void {
    // An earlier attempt may have been saved although its response was lost, so its fields are resent.
    const isChanged = (field: keyof ProfileValues): boolean =>
      profile[field] !== initialProfile[field] || mutation.variables?.[field] !== undefined;
    mutation.mutate({
      ...(isChanged('displayName') && { displayName: profile.displayName }),
      ...(isChanged('avatarId') && { avatarId: profile.avatarId }),
      ...(isChanged('discoverable') && { discoverable: profile.discoverable }),
    });
  }

  return {
    control: form.control,
    hasChanges: form.formState.isDirty,
    mutation,
    submitForm: () => void form.handleSubmit(saveProfile)(),
  };
}
