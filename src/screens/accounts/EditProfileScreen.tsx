import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/me';
import { AvatarEditor } from '../../components/accounts/AvatarEditor';
import { GoalsField, LevelField, NameField } from '../../components/accounts/ProfileFields';
import { useProfileForm } from '../../components/accounts/profileForm';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useToast } from '../../context/ToastContext';
import type { ScreenProps } from '../../navigation/types';

/** Edits the photo, name, level and goals. */
export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useProfileForm();
  const saveProfile = handleSubmit(profile =>
    updateProfile(profile).then(() => navigation.goBack(), showError),
  );

  return (
    <ScrollScreen
      title={t('accounts.profile.edit')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => saveProfile()}
        />
      }
    >
      <AvatarEditor />
      <NameField control={control} />
      <SectionLabel title={t('accounts.profile.level')} />
      <LevelField control={control} />
      <SectionLabel title={t('accounts.profile.goals')} />
      <GoalsField control={control} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !formState.isSubmitting} />
    </ScrollScreen>
  );
}
