import type { ListedReview } from '@traction/core/api/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { FlagIcon } from '../icons/FlagIcon';
import { PersonIcon } from '../icons/PersonIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { ReportSheet } from '../safety/ReportSheet';
import { Stars } from '../Stars';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Another athlete's review. */
export function ReviewCard({ review }: { review: ListedReview }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const { author } = review;

  const byline = (
    <Row $fill $gap={space.x3}>
      {author ? <Avatar athlete={author} /> : <IconTile icon={PersonIcon} color="quiet" />}
      <Column $fill $gap={2}>
        <AthleteName athlete={author ?? { displayName: t('common.formerAthlete'), isPro: false }} />
        <Row $wrap $gap={space.x2}>
          <Stars rating={review.stars} size={12} />
          <Text variant="caption" color="quiet">
            {formatRelativeTime(review.createdAt)}
          </Text>
        </Row>
      </Column>
    </Row>
  );

  return (
    <Card gap={space.x2}>
      <Row>
        {author ? (
          <AuthorButton onPress={() => navigation.push('Athlete', { userId: author.id })}>
            {byline}
          </AuthorButton>
        ) : (
          byline
        )}
        <IconButton
          variant="plain"
          color="quiet"
          icon={FlagIcon}
          label={t('safety.report.titles.review')}
          onPress={() => setIsReporting(true)}
        />
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
      {isReporting && (
        <ReportSheet
          target={{ kind: 'review', id: review.id }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Card>
  );
}

const AuthorButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
`;
