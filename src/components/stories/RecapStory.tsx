import { commonRefusals } from '@traction/core/refusal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AuthContext';
import { useHistory } from '../../context/HistoryContext';
import { useFormatters } from '../../i18n/format';
import { useFeatureGate } from '../../navigation/useProGate';
import { EmptyState } from '../EmptyState';
import { LockIcon } from '../icons/LockIcon';
import { StoryPreview } from './StoryPreview';
import { useStoryFigures } from './useStoryFigures';

interface Props {
  /** `YYYY-MM`. */
  month: string;
}

/** The story of one month of training. */
export function RecapStory({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, localizeText } = useFormatters();
  const { buildCount, buildDuration, buildVolume } = useStoryFigures();
  const { displayName, xpLevel } = useUser();
  const summary = useHistory().getMonthSummary(month);
  const monthName = formatDate(`${month}-01`, 'monthYear', 0);
  const { isLocked } = useFeatureGate('monthlyRecap');
  if (isLocked)
    return <EmptyState icon={LockIcon} title={localizeText(commonRefusals.proRequired.message)} />;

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
