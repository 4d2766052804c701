import { PRO_PLAN_IDS, type ProPlanId } from '@traction/core/api/billing';
import { computeYearlySavingPercent } from '@traction/core/proPricing';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingPlan } from '../../services/billing';
import { space } from '../../theme';
import { ChoiceCard } from '../ChoiceCard';
import { Column } from '../Layout';
import { Tag } from '../Tag';

interface Props {
  plans: BillingPlan[];
  selectedPlanId: ProPlanId | undefined;
  onSelect(planId: ProPlanId): void;
}

function getPeriod(plan: BillingPlan): keyof typeof PRO_PLAN_IDS {
  return plan.id === PRO_PLAN_IDS.yearly ? 'yearly' : 'monthly';
}

export function formatPlanPrice(plan: BillingPlan, t: TFunction): string {
  return t(`pro.plans.${getPeriod(plan)}.price`, { price: plan.formattedPrice });
}

/** The yearly and monthly plans, with the store's own prices. */
export function PlanChoices({ plans, selectedPlanId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const yearlyPlan = plans.find(plan => plan.id === PRO_PLAN_IDS.yearly);
  const monthlyPlan = plans.find(plan => plan.id === PRO_PLAN_IDS.monthly);
  const percent =
    yearlyPlan && monthlyPlan ? computeYearlySavingPercent(monthlyPlan.price, yearlyPlan.price) : 0;
  return (
    <Column role="radiogroup" aria-label={t('pro.choosePlan')} $gap={space.x2}>
      {[yearlyPlan, monthlyPlan]
        .filter(plan => plan !== undefined)
        .map(plan => (
          <ChoiceCard
            key={plan.id}
            title={t(`pro.plans.${getPeriod(plan)}.title`)}
            subtitle={formatPlanPrice(plan, t)}
            trailing={
              plan === yearlyPlan &&
              percent > 0 && <Tag label={t('pro.saving', { percent })} color="action" />
            }
            isSelected={plan.id === selectedPlanId}
            onPress={() => onSelect(plan.id)}
          />
        ))}
    </Column>
  );
}
