import { toPlanItem, type StepProgress } from '@traction/core/history/ladderStanding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StepRow } from '../../components/history/ladders/StepRow';
import { StepSummary } from '../../components/history/ladders/StepSummary';
import { useLadderStandings } from '../../components/history/ladders/useLadderStandings';
import { PlayIcon } from '../../components/icons/PlayIcon';
import { TrophyIcon } from '../../components/icons/TrophyIcon';
import { Column } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SetTags } from '../../components/workout/SetTags';
import { useExerciseText } from '../../components/workout/useExerciseText';
import { useHistory } from '../../context/HistoryContext';
import { useStartWorkout } from '../../context/useStartWorkout';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** Where the athlete stands on one ladder, from their own sets. */
export function LadderScreen({ route, navigation }: ScreenProps<'Ladder'>): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { getExerciseName } = useExerciseText();
  const { getRecentSets } = useHistory();
  const { repeatSession } = useStartWorkout();
  const standing = useLadderStandings().find(({ ladder }) => ladder.id === route.params.ladderId);
  if (!standing) throw new Error(`Unknown ladder: ladderId=${route.params.ladderId}`);

  const { ladder, steps, currentIndex } = standing;
  const currentStep = steps[currentIndex];
  const [lastSets] = currentStep ? getRecentSets(currentStep.exerciseId, 1) : [];

  function trainStep(step: StepProgress): void {
    const { sets: setCount, ...set } = toPlanItem(step);
    repeatSession({
      title: getExerciseName(step.exerciseId),
      sets: Array.from({ length: setCount }, () => set),
    });
  }

  const footer = currentStep ? (
    <Button
      icon={PlayIcon}
      label={t('progression.trainStep')}
      onPress={() => trainStep(currentStep)}
    />
  ) : (
    <Button
      icon={TrophyIcon}
      label={t('progression.openArena')}
      onPress={() => navigation.navigate('Tabs', { screen: 'ArenaTab' }, { pop: true })}
    />
  );

  return (
    <ScrollScreen
      eyebrow={t('progression.ladder')}
      title={localizeText(ladder.name)}
      footer={footer}
    >
      {currentStep ? (
        <Card glowColor="action">
          <Text variant="eyebrow" color="action">
            {t('progression.stepNumber', { number: currentIndex + 1, total: steps.length })}
          </Text>
          <StepSummary step={currentStep} />
          {lastSets && (
            <Column $gap={space.x1}>
              <Text variant="micro" color="quiet">
                {t('progression.lastTime')}
              </Text>
              <SetTags sets={lastSets} />
            </Column>
          )}
        </Card>
      ) : (
        <Banner
          icon={TrophyIcon}
          color="record"
          title={t('progression.topTitle')}
          message={t('progression.topMessage')}
        />
      )}
      <Card gap={0} padding={space.x1}>
        {steps.map((step, index) => (
          <StepRow key={step.exerciseId} step={step} index={index} standing={standing} />
        ))}
      </Card>
      <Text variant="caption" color="quiet">
        {t('progression.rule')}
      </Text>
    </ScrollScreen>
  );
}
