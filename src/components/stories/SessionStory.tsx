import { groupBy } from '@traction/core/history/groupBy';
import { computeTotals, getDurationSec } from '@traction/core/history/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AuthContext';
import { useTraining } from '../../context/TrainingContext';
import { useSessionEntry } from '../../context/useHistoryEntries';
import { useFormatters } from '../../i18n/format';
import { useSessionTitle } from '../history/useSessionTitle';
import { StoryPreview } from './StoryPreview';
import { useStoryFigures } from './useStoryFigures';

const MAX_BAR_COUNT = 5;
// Puts holds and reps on one scale.
const HOLD_SEC_PER_REP = 3;

interface Props {
  sessionId: string;
}

/** The story of a finished workout. It never names the place. */
export function SessionStory({ sessionId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const { buildCount, buildDuration, buildVolume } = useStoryFigures();
  const { displayName } = useUser();
  const { getExercise } = useTraining();
  const getSessionTitle = useSessionTitle();
  const entry = useSessionEntry(sessionId);
  if (!entry) return null;

  const { session, bestSetIndexes } = entry;
  const bestCount = bestSetIndexes.length;
  const rows = [...groupBy(session.sets, set => set.exerciseId)].map(([exerciseId, sets]) => {
    const exercise = getExercise(exerciseId);
    const { totalReps, totalHoldSec } = computeTotals(sets);
    const count = totalReps || totalHoldSec;
    return {
      barLength: totalReps + totalHoldSec / HOLD_SEC_PER_REP,
      label: exercise?.name[locale] ?? '',
      value: t(totalReps > 0 ? 'common.reps' : 'common.seconds', { count }),
      color: exercise?.category ?? ('data' as const),
    };
  });
  const shownRows = rows.slice(0, MAX_BAR_COUNT);
  const maxLength = Math.max(...shownRows.map(({ barLength }) => barLength));

  return (
    <StoryPreview
      story={{
        color: bestCount > 0 ? 'record' : 'action',
        eyebrow:
          bestCount > 0
            ? t('stories.newBests', { count: bestCount })
            : formatDate(session.startedAt, 'weekdayDate', session.utcOffsetMin),
        title: session.title || session.planId ? getSessionTitle(session) : t('stories.session'),
        artwork: {
          kind: 'bars',
          bars: shownRows.map(row => ({ ...row, fraction: row.barLength / maxLength })),
        },
        mainFigure: buildVolume(computeTotals(session.sets)),
        figures: [
          buildCount('sets', session.sets.length),
          buildCount('exercises', rows.length),
          buildDuration(getDurationSec(session)),
        ],
        byline: displayName,
        footnote: formatDate(session.startedAt, 'date', session.utcOffsetMin),
      }}
    />
  );
}
