import type { ContentReport } from '@traction/core/api/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { CalendarIcon } from '../icons/CalendarIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { PlayIcon } from '../icons/PlayIcon';
import { Column, Row } from '../Layout';
import { AthleteRow } from '../people/AthleteRow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { ContentReportActions } from './ContentReportActions';

interface Props {
  report: ContentReport;
}

/** Reported content, what its reporters said, and the moderator's actions. */
export function ContentReportCard({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { target, author, excerpt, imageUrl } = report;
  const showsExcerpt = excerpt !== '' && excerpt !== author?.displayName;

  return (
    <Card>
      <Row $justify="space-between" $gap={space.x2} $wrap>
        <Text variant="subheading">{t(`safety.kinds.${target.kind}`)}</Text>
        <Text variant="caption" color="quiet">
          {t('safety.queue.reportCount', { count: report.reportCount })} ·{' '}
          {formatRelativeTime(report.createdAt)}
        </Text>
      </Row>
      <Content $gap={space.x3}>
        {author ? (
          <AthleteRow athlete={author} />
        ) : (
          <Text variant="bodyStrong">{t('common.formerAthlete')}</Text>
        )}
        {showsExcerpt && <Text>{excerpt}</Text>}
        {imageUrl ? (
          <Picture
            accessible
            source={{ uri: imageUrl }}
            resizeMode="contain"
            aria-label={t('safety.queue.image')}
          />
        ) : null}
        {target.kind === 'video' && (
          <Button
            label={t('safety.queue.openVideo')}
            icon={PlayIcon}
            variant="secondary"
            isCompact
            onPress={() => navigation.push('Record', { recordId: target.id })}
          />
        )}
        {target.kind === 'event' && (
          <Button
            label={t('safety.queue.openEvent')}
            icon={CalendarIcon}
            variant="secondary"
            isCompact
            onPress={() => navigation.push('Event', { eventId: target.id })}
          />
        )}
      </Content>
      <Row $gap={space.x1} $wrap>
        {report.categories.map(category => (
          <Tag
            key={category}
            icon={FlagIcon}
            color="notice"
            label={t(`safety.categories.${category}`)}
          />
        ))}
      </Row>
      {report.notes.map((note, index) => (
        <Text key={index} variant="caption" color="quiet">
          {t('safety.queue.note', { note })}
        </Text>
      ))}
      <ContentReportActions report={report} />
    </Card>
  );
}

const Content = styled(Column)`
  padding: ${space.x3}px;
  border-radius: ${radius.button}px;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Picture = styled.Image`
  width: 100%;
  height: 220px;
`;
