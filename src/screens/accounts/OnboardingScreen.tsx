import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useUpdateProfile } from '../../api/me';
import { PermissionFields } from '../../components/accounts/PermissionFields';
import { PreferenceFields } from '../../components/accounts/PreferenceFields';
import { GoalsField, LevelField, NameField } from '../../components/accounts/ProfileFields';
import { useProfileForm } from '../../components/accounts/profileForm';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAuth } from '../../context/AuthContext';
import { usePosition } from '../../context/PositionContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useTraining } from '../../context/TrainingContext';
import { useAsyncAction } from '../../utils/useAsyncAction';

const STEPS = ['level', 'goals', 'preferences', 'permissions'] as const;

/** The four steps after the first sign-in. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { preferences } = usePreferences();
  const { chooseStarterPlan } = useTraining();
  const { refreshPosition } = usePosition();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, getValues } = useProfileForm();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'level';
  const isLastStep = stepIndex === STEPS.length - 1;
  const progressLabel = t('accounts.onboarding.progress', {
    step: stepIndex + 1,
    total: STEPS.length,
  });

  const finishOnboarding = useAsyncAction(async () => {
    const profile = getValues();
    void refreshPosition();
    await chooseStarterPlan(profile.level, profile.goals);
    await updateProfile({ ...profile, ...preferences, isOnboarded: true });
  });
  const submitStep = handleSubmit(() =>
    isLastStep ? finishOnboarding.run() : setStepIndex(stepIndex + 1),
  );

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return (
    <ScrollScreen
      key={step}
      eyebrow={progressLabel}
      title={t(`accounts.onboarding.${step}.title`)}
      onBack={stepIndex === 0 ? signOut : () => setStepIndex(stepIndex - 1)}
      toolbar={
        <ProgressBar label={progressLabel} fraction={(stepIndex + 1) / STEPS.length} height={4} />
      }
      footer={
        <Button
          label={t(isLastStep ? 'accounts.onboarding.finish' : 'common.continue')}
          isLoading={finishOnboarding.isRunning}
          onPress={() => submitStep()}
        />
      }
    >
      <Text color="quiet">{t(`accounts.onboarding.${step}.message`)}</Text>
      {step === 'level' && (
        <>
          <NameField control={control} />
          <SectionLabel title={t('accounts.profile.level')} />
          <LevelField control={control} />
        </>
      )}
      {step === 'goals' && <GoalsField control={control} />}
      {step === 'preferences' && <PreferenceFields />}
      {step === 'permissions' && <PermissionFields />}
    </ScrollScreen>
  );
}
