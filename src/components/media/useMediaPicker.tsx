import type { MediaKind } from '@traction/core/api/media';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PickedMedia } from '../../services/mediaPicker';
import { MediaSourceSheet } from './MediaSourceSheet';

type PickRequest = ComponentProps<typeof MediaSourceSheet>;

export interface MediaPickerControls {
  /** Resolves to an empty array when the athlete cancels. */
  pickPhotos(maxCount: number): Promise<PickedMedia[]>;
  /** Resolves to null when the athlete cancels. */
  pickVideo(maxDurationSec: number): Promise<PickedMedia | null>;
  /** The camera-or-library sheet. Render it, inside the caller's own sheet if it has one. */
  sheet: ReactElement | null;
}

export function useMediaPicker(): MediaPickerControls {
  const { mediaPicker } = useServices();
  const [request, setRequest] = useState<PickRequest | null>(null);

  async function pickMedia(kind: MediaKind, openPicker: PickRequest['openPicker']) {
    const items = await new Promise<PickedMedia[]>(onFinish =>
      setRequest({ kind, openPicker, onFinish }),
    );
    setRequest(null);
    return items;
  }

  return {
    async pickPhotos(maxCount) {
      const items = await pickMedia('photo', source => mediaPicker.pickPhotos(source, maxCount));
      // Older Android pickers ignore the selection limit.
      return items.slice(0, maxCount);
    },
    async pickVideo(maxDurationSec) {
      const [video] = await pickMedia('video', source =>
        mediaPicker.pickVideo(source, maxDurationSec),
      );
      return video ?? null;
    },
    sheet: request && <MediaSourceSheet {...request} />,
  };
}
