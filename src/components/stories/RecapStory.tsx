import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AuthContext';
import { useHistory } from '../../context/HistoryContext';
import { useFormatters } from '../../i18n/format';
import { StoryPreview } from './StoryPreview';
import { useStoryFigures } from './useStoryFigures';

interface Props {
  /** `YYYY-MM`. */
  month: string;
}

/** The story of one month of training. */
export function RecapStory({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { buildCount, buildDuration, buildVolume } = useStoryFigures();
  const { displayName, xpLevel } = useUser();
  const summary = useHistory().getMonthSummary(month);
  const monthName = formatDate(`${month}-01`, 'monthYear', 0);
  return (
    <StoryPreview
      story={{
        color: 'action',
        eyebrow: t('stories.recap'),
        title: monthName.charAt(0).toUpperCase() + monthName.slice(1),
        artwork: { kind: 'calendar', month, trainedDays: summary.trainedDays },
        mainFigure: buildCount('workouts', summary.sessionCount),
        figures: [
          buildVolume(summary),
          buildCount('sets', summary.setCount),
          buildDuration(summary.durationSec),
        ],
        byline: displayName,
        footnote: t('common.xpLevel', { level: xpLevel }),
      }}
    />
  );
}
