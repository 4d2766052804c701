import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../context/HistoryContext';
import { useFeatureGate, useProGate } from '../../navigation/useProGate';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ShareIcon } from '../icons/ShareIcon';
import { TrendIcon } from '../icons/TrendIcon';
import { ListGroup, ListRow } from '../ListRow';
import { ProBadge } from '../ProBadge';

interface Props {
  month: string;
}

/** Links to the recap of `month` and to the exercise trends. */
export function InsightLinks({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sessionCount } = useHistory().getMonthSummary(month);
  const { isLocked, runWithAccess } = useFeatureGate('monthlyRecap');
  const { isPro, runWithPro } = useProGate();
  return (
    <ListGroup>
      {sessionCount > 0 && (
        <ListRow
          icon={ShareIcon}
          title={t('history.recap')}
          trailing={isLocked ? <ProBadge /> : undefined}
          onPress={() =>
            runWithAccess(() => navigation.navigate('Story', { kind: 'recap', month }))
          }
        />
      )}
      <ListRow
        icon={TrendIcon}
        title={t('history.trends.title')}
        trailing={isPro ? undefined : <ProBadge />}
        onPress={() => runWithPro(() => navigation.navigate('ExerciseTrends'))}
      />
    </ListGroup>
  );
}
