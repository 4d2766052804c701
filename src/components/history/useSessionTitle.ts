import type { Session } from '@traction/core/api/sessions';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../context/TrainingContext';
import { useFormatters } from '../../i18n/format';

/** Returns a function that names a workout: by its title, else by its plan day. */
export function useSessionTitle(): (session: Session) => string {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { plans } = useTraining();
  return ({ title, planId, planDayIndex = -1 }) => {
    const dayName = plans.find(plan => plan.id === planId)?.dayNames[planDayIndex];
    return title || (dayName ? localizeText(dayName) : t('history.session.defaultTitle'));
  };
}
