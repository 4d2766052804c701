import type { Place } from '@traction/core/api/places';
import type { ReviewContent } from '@traction/core/api/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyReview } from '../../api/reviews';
import { useToast } from '../../context/ToastContext';
import { space } from '../../theme';
import { Card } from '../Card';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { DeleteIcon } from '../icons/DeleteIcon';
import { EditIcon } from '../icons/EditIcon';
import { Column, Row } from '../Layout';
import { Stars } from '../Stars';
import { Text } from '../Text';
import { QueueEntryBanner } from './QueueEntryBanner';
import { ReviewSheet } from './ReviewSheet';
import { StarInput } from './StarInput';

/** The athlete's own review with its queue state, or the stars that start one. */
export function MyReviewCard({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { content, queueEntry, saveReview, deleteReview } = useMyReview(place);
  const [draft, setDraft] = useState<ReviewContent | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const closeConfirmation = () => setIsConfirmingDeletion(false);

  return (
    <>
      {content ? (
        <Card barColor="action" gap={space.x2}>
          <Row>
            <Column $fill $gap={space.x1}>
              <Text variant="bodyStrong">{t('places.reviews.mine')}</Text>
              <Stars rating={content.stars} />
            </Column>
            <IconButton
              variant="plain"
              icon={EditIcon}
              label={t('places.reviews.edit')}
              onPress={() => setDraft(content)}
            />
            <IconButton
              variant="plain"
              color="quiet"
              icon={DeleteIcon}
              label={t('places.reviews.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </Row>
          {content.text !== '' && <Text>{content.text}</Text>}
        </Card>
      ) : (
        <Card gap={space.x1}>
          <Text variant="bodyStrong" align="center">
            {t('places.reviews.prompt')}
          </Text>
          <StarInput value={0} onChange={stars => setDraft({ stars, text: '' })} />
        </Card>
      )}
      {queueEntry && <QueueEntryBanner entry={queueEntry} />}
      {draft && (
        <ReviewSheet initialContent={draft} onSave={saveReview} onClose={() => setDraft(null)} />
      )}
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('places.reviews.deleteTitle')}
          message={t('places.reviews.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteReview().then(closeConfirmation, showError)}
          onCancel={closeConfirmation}
        />
      )}
    </>
  );
}
