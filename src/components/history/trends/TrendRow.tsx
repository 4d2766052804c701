import type { TrendEntry } from '@traction/core/history/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { SetTags } from '../../workout/SetTags';

interface Props {
  entry: TrendEntry;
  formatValue(value: number): string;
}

/** One workout's sets of an exercise. It opens that workout. */
export function TrendRow({ entry, formatValue }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useStackNavigation();
  return (
    <Card gap={space.x2} onPress={() => navigation.push('Session', { sessionId: entry.sessionId })}>
      <Row $gap={space.x2} $justify="space-between" $wrap>
        <Row $gap={space.x2} $wrap>
          <Text variant="bodyStrong">
            {formatDate(entry.startedAt, 'date', entry.utcOffsetMin)}
          </Text>
          {entry.hasBest && <Tag color="record" label={t('history.session.best')} />}
        </Row>
        <Text variant="caption" color="quiet" tabular>
          {formatValue(entry.totalValue)}
        </Text>
      </Row>
      <SetTags sets={entry.sets} />
    </Card>
  );
}
