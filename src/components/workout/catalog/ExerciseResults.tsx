import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useTraining } from '../../../context/TrainingContext';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { Divider, Row } from '../../Layout';
import { Metric } from '../../Metric';
import { Text } from '../../Text';
import { SetTags } from '../SetTags';
import { useLoadFormatter, useSetFormatter } from '../useSetFormatter';

interface Props {
  exerciseId: string;
}

/** The athlete's best set, saved load and last workout for one exercise. */
export function ExerciseResults({ exerciseId }: Props): ReactElement {
  const { t } = useTranslation();
  const formatSet = useSetFormatter();
  const formatLoad = useLoadFormatter();
  const { getBestSets, getRecentSets } = useHistory();
  const savedLoadKg = useTraining().getSavedLoadKg(exerciseId);
  const [bestSet] = getBestSets(exerciseId);
  const [lastSets] = getRecentSets(exerciseId, 1);

  if (!bestSet || !lastSets) {
    return (
      <Card>
        <Text color="quiet">{t('training.exercise.noResults')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row $gap={space.x3} $wrap>
        <Metric label={t('training.exercise.bestSet')} value={formatSet(bestSet)} color="record" />
        {savedLoadKg !== 0 && (
          <Metric label={t('training.exercise.savedLoad')} value={formatLoad(savedLoadKg)} />
        )}
      </Row>
      <Divider />
      <Text variant="captionStrong" color="quiet">
        {t('training.exercise.lastTime')}
      </Text>
      <SetTags sets={lastSets} />
    </Card>
  );
}
