import type { MediaKind } from '@traction/core/api/media';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { MediaSource, PickedMedia, PickResult } from '../../services/mediaPicker';
import { Banner } from '../Banner';
import { CameraIcon } from '../icons/CameraIcon';
import { PhotoIcon } from '../icons/PhotoIcon';
import { VideoIcon } from '../icons/VideoIcon';
import { ListGroup, ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface Props {
  kind: MediaKind;
  openPicker(source: MediaSource): Promise<PickResult>;
  /** Receives an empty array when the athlete cancels. */
  onFinish(items: PickedMedia[]): void;
}

interface PickFailure {
  source: MediaSource;
  status: 'denied' | 'unavailable';
}

/**
 * Offers the camera or the library. It stays open under the system picker, because iOS cannot
 * present a picker from a modal that is being dismissed.
 */
export function MediaSourceSheet({ kind, openPicker, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showError } = useToast();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => system.openAppSettings().catch(showError),
  };

  async function pickFromSource(source: MediaSource): Promise<void> {
    const result = await openPicker(source);
    if (result.status === 'picked') onFinish(result.items);
    else if (result.status === 'cancelled') onFinish([]);
    else setFailure({ source, status: result.status });
  }

  return (
    <Sheet title={t(`places.picker.${kind}.title`)} onClose={() => onFinish([])}>
      {failure && (
        <Banner
          message={t(`places.picker.${failure.status}.${failure.source}`)}
          action={failure.status === 'denied' ? settingsAction : undefined}
        />
      )}
      <ListGroup>
        <ListRow
          title={t(`places.picker.${kind}.camera`)}
          icon={kind === 'photo' ? CameraIcon : VideoIcon}
          onPress={() => pickFromSource('camera').catch(showError)}
        />
        <ListRow
          title={t('places.picker.library')}
          icon={PhotoIcon}
          onPress={() => pickFromSource('library').catch(showError)}
        />
      </ListGroup>
    </Sheet>
  );
}
