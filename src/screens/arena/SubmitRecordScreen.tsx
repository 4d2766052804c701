import { recordRefusals, recordValueSchema } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import { getMaxRecordValue, MAX_PENDING_RECORDS } from '@traction/core/skills/recordLimits';
import { getSkillStanding } from '@traction/core/skills/standing';
import { getTier } from '@traction/core/tiers';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useIsOnline } from '../../api/queryClient';
import { useOwnRecords } from '../../api/records';
import { useRecordSubmission } from '../../api/recordSubmission';
import { ParkField } from '../../components/arena/ParkField';
import { SkillField } from '../../components/arena/SkillField';
import { SkillGuide } from '../../components/arena/SkillGuide';
import { SubmissionFooter } from '../../components/arena/SubmissionFooter';
import { useSkillFormatters } from '../../components/arena/useSkillFormatters';
import { VideoField } from '../../components/arena/VideoField';
import { Banner } from '../../components/Banner';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ClockIcon } from '../../components/icons/ClockIcon';
import { LockIcon } from '../../components/icons/LockIcon';
import { OfflineIcon } from '../../components/icons/OfflineIcon';
import { Column } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { useFormatters } from '../../i18n/format';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import type { PickedMedia } from '../../services/mediaPicker';
import { space } from '../../theme';

function createFormSchema(maxValue: number, maxValueMessage: string) {
  return z.object({
    value: z
      .string()
      .trim()
      .min(1)
      .transform(Number)
      .pipe(recordValueSchema)
      .pipe(z.number().max(maxValue, maxValueMessage)),
  });
}

/** The form that sends a video record for review. */
export function SubmitRecordScreen({
  route: { params },
  navigation,
}: ScreenProps<'SubmitRecord'>): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { formatTier, describeNextTier } = useSkillFormatters();
  const isOnline = useIsOnline();
  const submission = useRecordSubmission();
  const pendingCount = useOwnRecords().data?.firstPage.pendingCount ?? 0;

  const [skill, setSkill] = useState(findSkill(params?.skillId ?? ''));
  const [video, setVideo] = useState<PickedMedia | null>(null);
  const [placeId, setPlaceId] = useState(params?.placeId);
  const maxValue = getMaxRecordValue(skill?.unit ?? 'reps', video?.durationSec ?? null);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitted },
  } = useValidatedForm(
    createFormSchema(maxValue, localizeText(recordRefusals.holdExceedsVideo.message)),
    { value: String(params?.value ?? '') },
  );
  const enteredValue = Number(useWatch({ control, name: 'value' }));

  const recordId = submission.record?.id;
  const isSending = submission.progress !== null;
  const isAtPendingLimit = pendingCount >= MAX_PENDING_RECORDS;

  // An effect, so that DiscardGuard has been released before the screen is replaced.
  useEffect(() => {
    if (recordId) navigation.replace('Record', { recordId });
  }, [recordId, navigation]);

  const submitForm = handleSubmit(({ value }) => {
    Keyboard.dismiss();
    if (skill && video) submission.submitRecord({ skillId: skill.id, value, placeId, video });
  });

  function getValueHint(): string | undefined {
    if (!skill) return undefined;
    const tier = getTier(skill.tierThresholds, enteredValue);
    return tier
      ? t('arena.form.earnsTier', { tier: formatTier(tier) })
      : describeNextTier(skill, getSkillStanding(skill, []));
  }

  // A record's park is public, so a prefilled one goes above the video, where it cannot be missed.
  const hasPrefilledPark = params?.placeId !== undefined;
  const parkField = <ParkField placeId={placeId} onChange={setPlaceId} />;

  return (
    <ScrollScreen
      title={t('arena.submit')}
      footer={
        <SubmissionFooter
          submission={submission}
          isBlocked={!isOnline || isAtPendingLimit}
          onSubmit={() => submitForm()}
        />
      }
    >
      {!isOnline && <Banner icon={OfflineIcon} color="data" message={t('arena.form.offline')} />}
      {isAtPendingLimit && (
        <Banner
          icon={ClockIcon}
          message={localizeText(recordRefusals.tooManyPending.message)}
          action={{
            label: t('arena.records.own'),
            onPress: () => navigation.navigate('OwnRecords'),
          }}
        />
      )}
      <Column $gap={space.x4} pointerEvents={isSending ? 'none' : 'auto'}>
        <SkillField
          skill={skill}
          error={isSubmitted && !skill ? t('arena.form.skillRequired') : undefined}
          onChange={setSkill}
        />
        <FormTextField
          control={control}
          name="value"
          label={t(`arena.form.value.${skill?.unit ?? 'unknown'}`)}
          hint={getValueHint()}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={3}
          readOnly={isSending}
        />
        {hasPrefilledPark && parkField}
        <VideoField
          video={video}
          error={isSubmitted && !video ? t('arena.form.videoRequired') : undefined}
          onChange={setVideo}
        />
        {skill && (
          <SkillGuide skill={skill} topics={video ? ['standard'] : ['filmingTip', 'standard']} />
        )}
        {!hasPrefilledPark && parkField}
        <Banner icon={LockIcon} color="data" message={t('arena.form.privacy')} />
      </Column>
      <DiscardGuard hasUnsavedChanges={!recordId && (isDirty || video !== null)} />
    </ScrollScreen>
  );
}
