import { countSets, type LiveWorkout } from '@traction/core/workout/liveWorkout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { PlayIcon } from '../../icons/PlayIcon';
import { Column } from '../../Layout';
import { Text } from '../../Text';

interface Props {
  workout: LiveWorkout;
}

/** Takes the place of the up-next card while a workout is live. */
export function LiveWorkoutCard({ workout }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card glowColor="action">
      <Column $gap={space.x1}>
        <Text variant="eyebrow" color="action">
          {t('workout.live.eyebrow')}
        </Text>
        <Text role="heading" variant="headline">
          {workout.title || t('workout.untitled')}
        </Text>
        <Text variant="caption" color="quiet">
          {t('training.exerciseCount', { count: workout.entries.length })} ·{' '}
          {t('common.sets', { count: countSets(workout) })}
        </Text>
      </Column>
      <Button
        label={t('workout.resume.action')}
        icon={PlayIcon}
        onPress={() => navigation.navigate('LiveWorkout')}
      />
    </Card>
  );
}
