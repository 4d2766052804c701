import type { ComponentType, Ref } from 'react';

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
