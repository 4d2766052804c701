import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import type { StoryFigure } from './story';

type CountedUnit = 'reps' | 'seconds' | 'sets' | 'workouts' | 'exercises' | 'records' | 'badges';

interface FigureBuilders {
  buildCount(unit: CountedUnit, count: number): StoryFigure;
  buildDuration(durationSec: number): StoryFigure;
  /** Reps, or seconds held when the training had only holds. */
  buildVolume(totals: { totalReps: number; totalHoldSec: number }): StoryFigure;
}

export function useStoryFigures(): FigureBuilders {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useFormatters();

  function buildCount(unit: CountedUnit, count: number): StoryFigure {
    return { value: formatNumber(count), label: t(`stories.units.${unit}`, { count }) };
  }

  return {
    buildCount,
    buildDuration: durationSec => ({
      value: formatDuration(durationSec),
      label: t('stories.duration'),
    }),
    buildVolume: ({ totalReps, totalHoldSec }) =>
      totalReps > 0 ? buildCount('reps', totalReps) : buildCount('seconds', totalHoldSec),
  };
}
