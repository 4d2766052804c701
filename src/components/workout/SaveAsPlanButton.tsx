import type { Session } from '@traction/core/api/sessions';
import { MAX_PLAN_DAY_ITEM_COUNT, PLAN_NAME_MAX_LENGTH } from '@traction/core/api/training';
import { truncateText } from '@traction/core/text';
import { toPlanDay } from '@traction/core/workout/planDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../Button';
import { ListIcon } from '../icons/ListIcon';

interface Props {
  session: Session;
}

/** Opens the plan editor, filled in from a finished workout. */
export function SaveAsPlanButton({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openPlanEditor(): void {
    const name = truncateText(session.title ?? '', PLAN_NAME_MAX_LENGTH);
    const day = toPlanDay(session.sets).slice(0, MAX_PLAN_DAY_ITEM_COUNT);
    navigation.navigate('PlanEditor', { initialValues: { name, days: [day], dayNames: [name] } });
  }

  return (
    <Button
      label={t('training.plans.saveAsPlan')}
      icon={ListIcon}
      variant="secondary"
      onPress={openPlanEditor}
    />
  );
}
