import type { Plan } from '@traction/core/api/training';
import { LEVELS } from '@traction/core/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../context/AuthContext';
import { useTraining } from '../../../context/TrainingContext';
import { useFormatters } from '../../../i18n/format';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { ChevronRightIcon } from '../../icons/ChevronRightIcon';
import { Column, Row } from '../../Layout';
import { Pill, PillScroller } from '../../Pill';
import { SectionLabel } from '../../SectionLabel';
import { Text } from '../../Text';
import { PlanTags } from '../plans/PlanTags';

function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const description = localizeText(plan.description);
  return (
    <Card gap={space.x2} onPress={() => navigation.navigate('Plan', { planId: plan.id })}>
      <Row $gap={space.x2}>
        <Column $fill $gap={2}>
          <Text variant="subheading">{localizeText(plan.name)}</Text>
          <Text variant="caption" color="quiet">
            {description || plan.dayNames.map(localizeText).join(' · ')}
          </Text>
        </Column>
        <ChevronRightIcon size={18} color="quiet" />
      </Row>
      <PlanTags plan={plan} />
    </Card>
  );
}

/** The athlete's own plans, then the catalog's by level. */
export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { user } = useAuth();
  const { plans } = useTraining();
  const [level, setLevel] = useState(user?.level ?? 'beginner');
  const ownPlans = plans.filter(plan => plan.ownerId !== null);
  const levelPlans = plans.filter(plan => plan.ownerId === null && plan.level === level);

  return (
    <>
      <SectionLabel
        title={t('training.plans.title')}
        action={{
          label: t('training.plans.newPlan'),
          onPress: () => navigation.navigate('PlanEditor', {}),
        }}
      />
      {ownPlans.map(plan => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      <PillScroller>
        {LEVELS.map(option => (
          <Pill
            key={option}
            role="radio"
            label={t(`common.levels.${option}`)}
            isSelected={option === level}
            onPress={() => setLevel(option)}
          />
        ))}
      </PillScroller>
      {levelPlans.map(plan => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </>
  );
}
