import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChevronDownIcon } from '../icons/ChevronDownIcon';
import { ChevronUpIcon } from '../icons/ChevronUpIcon';
import { DeleteIcon } from '../icons/DeleteIcon';
import { SupersetIcon } from '../icons/SupersetIcon';
import { ListGroup, ListRow } from '../ListRow';

interface Props {
  index: number;
  itemCount: number;
  isLinkedToNext: boolean;
  onMove(offset: -1 | 1): void;
  onToggleLink(): void;
  onRemove(): void;
}

/** Moves, links or removes one exercise of a workout or a plan day. */
export function OrderActions({
  index,
  itemCount,
  isLinkedToNext,
  onMove,
  onToggleLink,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasNext = index < itemCount - 1;
  return (
    <ListGroup>
      {hasNext && (
        <ListRow
          title={t(isLinkedToNext ? 'workout.entry.unlink' : 'training.linkToNext')}
          icon={SupersetIcon}
          trailing={null}
          onPress={onToggleLink}
        />
      )}
      {index > 0 && (
        <ListRow
          title={t('training.moveUp')}
          icon={ChevronUpIcon}
          trailing={null}
          onPress={() => onMove(-1)}
        />
      )}
      {hasNext && (
        <ListRow
          title={t('training.moveDown')}
          icon={ChevronDownIcon}
          trailing={null}
          onPress={() => onMove(1)}
        />
      )}
      <ListRow
        title={t('common.remove')}
        icon={DeleteIcon}
        color="destructive"
        trailing={null}
        onPress={onRemove}
      />
    </ListGroup>
  );
}
