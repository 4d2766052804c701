import { placeModerationRoutes, type PendingPhoto } from '@traction/core/api/placeModeration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useApiList } from '../../api/hooks';
import { useDecision } from '../../api/moderation';
import { radius } from '../../theme';
import { DecisionCard } from './DecisionCard';
import { QUEUE_QUERY_OPTIONS, QueueList } from './QueueList';

function PendingPhotoCard({ item }: { item: PendingPhoto }): ReactElement {
  const { t } = useTranslation();
  const mutation = useDecision(placeModerationRoutes.decidePhoto);
  const params = { id: item.id };

  return (
    <DecisionCard
      queue="photos"
      item={item}
      mutation={mutation}
      onApprove={() => mutation.mutate({ params, body: { decision: 'approve' } })}
      onReject={body => mutation.mutate({ params, body })}
    >
      <Picture
        accessible
        aria-label={t('moderation.photo')}
        source={{ uri: item.url }}
        resizeMode="contain"
      />
    </DecisionCard>
  );
}

/** Photos added to places that are already on the map. */
export function PhotoQueue(): ReactElement {
  const query = useApiList(placeModerationRoutes.listPhotos, { query: {} }, QUEUE_QUERY_OPTIONS);
  return <QueueList query={query} card={PendingPhotoCard} />;
}

const Picture = styled.Image`
  height: 240px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.mediaBackground};
`;
