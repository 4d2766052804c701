import { selectStarterPlan } from '@traction/core/catalog/plans';
import { commonRefusals } from '@traction/core/refusal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesRefusal } from '../../api/errors';
import { usePlace } from '../../api/places';
import { UnavailablePlace } from '../../components/places/UnavailablePlace';
import { ScrollScreen } from '../../components/Screen';
import { FittedDayForm } from '../../components/workout/trainHere/FittedDayForm';
import { useAuth } from '../../context/AuthContext';
import { useTraining } from '../../context/TrainingContext';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';

/** Starts the next plan day, fitted to a place. Without the place's data, the athlete ticks its equipment. */
export function TrainHereScreen({ route }: ScreenProps<'TrainHere'>): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { user } = useAuth();
  const { activePlan } = useTraining();
  const { data: place, error } = usePlace(route.params.placeId);
  const plan = activePlan ?? selectStarterPlan(user?.level ?? 'beginner', user?.goals ?? []);

  if (matchesRefusal(error, commonRefusals.notFound)) {
    return (
      <ScrollScreen title={t('workout.trainHere.title')}>
        <UnavailablePlace />
      </ScrollScreen>
    );
  }
  return (
    <FittedDayForm
      key={plan.id}
      plan={plan}
      isLoading={!place && !error}
      placeId={place?.id ?? route.params.placeId}
      place={place && { name: formatPlaceName(place), equipment: place.equipment }}
    />
  );
}
