import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@wardroom/contracts/account';
import { useForm, type UseFormReturn } from 'react-hook-form';

export function useProfileForm({ displayName, avatarId }: Profile): UseFormReturn<Profile> {
  return useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, avatarId },
  });
}
