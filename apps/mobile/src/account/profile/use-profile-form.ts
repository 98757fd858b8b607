import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type AccountUpdate, type Profile } from '@wardroom/contracts/account';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useStoredForm } from '../../shell/use-stored-form';
import { useAccount, useUpdateAccount } from '../use-account';

interface ProfileForm {
  control: Control<Profile>;
  hasChanges: boolean;
  mutation: ReturnType<typeof useUpdateAccount>;
  submitForm: (otherFields?: AccountUpdate) => void;
}

const storedFormSchema = z
  .object({ displayName: z.string(), avatarId: z.string().nullable() })
  .partial();

/** Saves only the fields that the user changed, which keeps another device's changes. */
export function useProfileForm(suggestedName?: string): ProfileForm {
  const [initialProfile] = useState(useAccount());
  const { displayName, avatarId } = initialProfile;
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: suggestedName ?? displayName, avatarId },
  });
  const { control, formState, handleSubmit } = form;
  const mutation = useUpdateAccount();
  useStoredForm(form, 'profile', storedFormSchema, { storesOnlyChanges: true });

  function saveProfile(profile: Profile, otherFields?: AccountUpdate): void {
    // An earlier attempt may have been saved although its response was lost, so its fields are resent.
    const isChanged = (field: keyof Profile): boolean =>
      profile[field] !== initialProfile[field] || mutation.variables?.[field] !== undefined;
    mutation.mutate({
      ...(isChanged('displayName') && { displayName: profile.displayName }),
      ...(isChanged('avatarId') && { avatarId: profile.avatarId }),
      ...otherFields,
    });
  }

  return {
    control,
    hasChanges: formState.isDirty,
    mutation,
    submitForm: otherFields => void handleSubmit(profile => saveProfile(profile, otherFields))(),
  };
}
