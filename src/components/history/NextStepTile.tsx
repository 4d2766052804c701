import { selectStepSuggestion } from '@traction/core/history/ladderStanding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Card } from '../Card';
import { ChevronRightIcon } from '../icons/ChevronRightIcon';
import { StepsIcon } from '../icons/StepsIcon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { StepSummary } from './ladders/StepSummary';
import { useLadderStandings } from './ladders/useLadderStandings';

/** The ladder step to work on next. It renders nothing until a ladder is under way. */
export function NextStepTile(): ReactElement | null {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const suggestion = selectStepSuggestion(useLadderStandings());
  if (!suggestion) return null;

  const { standing, step, isUnlocked } = suggestion;
  const { ladder, currentIndex, steps } = standing;
  const stepNumber = t('progression.stepNumber', { number: currentIndex + 1, total: steps.length });
  return (
    <Card onPress={() => navigation.navigate('Ladder', { ladderId: ladder.id })}>
      <Row $gap={space.x2}>
        <StepsIcon size={16} color="action" />
        <Text variant="eyebrow" color="action" fill>
          {t(isUnlocked ? 'progression.unlocked' : 'progression.withinReach')}
        </Text>
        <ChevronRightIcon size={18} color="quiet" />
      </Row>
      <StepSummary step={step} subtitle={`${localizeText(ladder.name)} · ${stepNumber}`} />
    </Card>
  );
}
