import type { Plan } from '@traction/core/api/training';
import { toPlanInput } from '@traction/core/catalog/custom';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { EditIcon } from '../../components/icons/EditIcon';
import { ListIcon } from '../../components/icons/ListIcon';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { PlanDayCard } from '../../components/workout/plans/PlanDayCard';
import { PlanTags } from '../../components/workout/plans/PlanTags';
import { useToast } from '../../context/ToastContext';
import { useTraining } from '../../context/TrainingContext';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';

function PlanDetails({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { locale, localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const { activePlan, selectPlan, deletePlan } = useTraining();
  const { showError } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const isOwn = plan.ownerId !== null;
  const isActive = activePlan?.id === plan.id;

  function openEditor(): void {
    navigation.navigate('PlanEditor', {
      planId: isOwn ? plan.id : undefined,
      initialValues: toPlanInput(plan, locale),
    });
  }

  function confirmDeletion(): void {
    setIsDeleting(false);
    deletePlan(plan.id).then(navigation.goBack, showError);
  }

  return (
    <ScrollScreen
      eyebrow={t(`common.levels.${plan.level}`)}
      title={localizeText(plan.name)}
      actions={
        <IconButton
          icon={EditIcon}
          label={t(isOwn ? 'common.edit' : 'training.plans.duplicate')}
          onPress={openEditor}
        />
      }
      footer={
        !isActive && (
          <Button
            label={t('training.plans.follow')}
            onPress={() => selectPlan(plan.id).catch(showError)}
          />
        )
      }
    >
      {!isOwn && <Text color="quiet">{localizeText(plan.description)}</Text>}
      <PlanTags plan={plan} />
      {plan.days.map((_, dayIndex) => (
        <PlanDayCard key={dayIndex} plan={plan} dayIndex={dayIndex} />
      ))}
      {isActive && (
        <Button
          label={t('training.plans.unfollow')}
          variant="secondary"
          onPress={() => selectPlan(null).catch(showError)}
        />
      )}
      {isOwn && (
        <Button
          label={t('common.delete')}
          variant="destructive"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <ConfirmationSheet
          title={t('training.plans.deleteTitle')}
          message={t('training.plans.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </ScrollScreen>
  );
}

/** A training plan, day by day. */
export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const plan = useTraining().plans.find(({ id }) => id === route.params.planId);
  if (plan) return <PlanDetails plan={plan} />;
  return (
    <ScrollScreen title={t('training.plans.title')}>
      <EmptyState icon={ListIcon} title={t('training.plans.missingTitle')} />
    </ScrollScreen>
  );
}
