export type MediaSource = 'camera' | 'library';

export interface PickedMedia {
  uri: string;
  sizeBytes: number | null;
  /** Null for a photo. */
  durationSec: number | null;
  appendToForm(form: FormData, fieldName: string): void;
}

export type PickResult =
  { status: 'picked'; items: PickedMedia[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface MediaPicker {
  pickPhotos(source: MediaSource, maxCount: number): Promise<PickResult>;
  /** `maxDurationSec` limits recording only: a library video can be longer. */
  pickVideo(source: MediaSource, maxDurationSec: number): Promise<PickResult>;
}
