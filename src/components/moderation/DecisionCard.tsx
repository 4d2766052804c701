import type { Decision } from '@traction/core/api/moderation';
import type { QueueItem } from '@traction/core/api/placeModeration';
import { PRESET_REASONS } from '@traction/core/moderationReasons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Button } from '../Button';
import { Card } from '../Card';
import { PLACE_TYPE_ICONS } from '../icons/placeIcons';
import { Column, Divider, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { PLACE_TYPE_COLORS } from '../map/PlacePin';
import { ReasonSheet } from './ReasonSheet';

interface Props {
  queue: 'places' | 'corrections' | 'photos' | 'reports';
  item: QueueItem;
  mutation: { isPending: boolean; isSuccess: boolean; variables?: { body: Decision } };
  onApprove(): void;
  onReject(decision: Decision): void;
  children: ReactNode;
}

/** An item of a queue: its place and author, its details, then Reject and Approve. */
export function DecisionCard({
  queue,
  item,
  mutation,
  onApprove,
  onReject,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatPlaceName, formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { place, author } = item;

  if (mutation.isSuccess) return null;
  return (
    <Card padding={0} gap={0}>
      <ListRow
        icon={PLACE_TYPE_ICONS[place.type]}
        color={PLACE_TYPE_COLORS[place.type]}
        title={formatPlaceName(place)}
        subtitle={formatRelativeTime(item.createdAt)}
        onPress={() => navigation.push('Place', { placeId: place.id })}
      />
      <Divider />
      <Body $gap={space.x3}>
        <AthleteName
          athlete={author ?? { displayName: t('common.formerAthlete'), isPro: false }}
          variant="captionStrong"
        />
        {children}
        <Row $wrap $gap={space.x2}>
          <Button
            fill
            variant="destructive"
            label={t('moderation.reject')}
            disabled={mutation.isPending}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            fill
            label={t('moderation.approve')}
            disabled={mutation.isPending}
            isLoading={mutation.isPending && mutation.variables?.body.decision === 'approve'}
            onPress={() => onApprove()}
          />
        </Row>
      </Body>
      {isRejecting && (
        <ReasonSheet
          title={t('moderation.rejectTitle')}
          presets={Object.values(PRESET_REASONS[queue])}
          confirmLabel={t('moderation.reject')}
          isLoading={mutation.isPending}
          onConfirm={reason => onReject({ decision: 'reject', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}

const Body = styled(Column)`
  padding: ${space.x3}px ${space.x4}px ${space.x4}px;
`;
