import type { ComponentType, Ref } from 'react';

/** How often a playing video calls `onProgress`, and so the precision of a hold mark. */
export const VIDEO_PROGRESS_INTERVAL_MS = 100;

export interface VideoPlayerHandle {
  seek(positionSec: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  posterUri?: string | null;
  isPaused: boolean;
  playbackRate: number;
  onLoad(durationSec: number): void;
  onProgress(positionSec: number): void;
  onEnd(): void;
  onError(): void;
}

/** Fills its parent and draws no controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
