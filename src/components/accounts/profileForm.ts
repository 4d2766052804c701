import { userUpdateSchema } from '@traction/core/api/users';
import type { Control, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useUser } from '../../context/AuthContext';
import { useValidatedForm } from '../../i18n/useValidatedForm';

const profileFormSchema = userUpdateSchema
  .pick({ displayName: true, level: true, goals: true })
  .required();

type ProfileValues = z.output<typeof profileFormSchema>;

export interface ProfileFieldProps {
  control: Control<ProfileValues, unknown, ProfileValues>;
}

/** The name, level and goals, as Onboarding and Edit profile both ask for them. */
export function useProfileForm(): UseFormReturn<ProfileValues, unknown, ProfileValues> {
  const { displayName, level, goals } = useUser();
  return useValidatedForm(profileFormSchema, { displayName, level, goals });
}
