import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@traction/core/duration';
import { useRef, useState } from 'react';
import {
  VIDEO_PROGRESS_INTERVAL_MS,
  type VideoPlayerHandle,
  type VideoPlayerProps,
} from '../../services/videoPlayer';

const PLAYBACK_RATES = [1, 0.5, 0.25];

export interface Playback {
  positionSec: number;
  /** 0 until the video has loaded. */
  durationSec: number;
  playerProps: Omit<VideoPlayerProps, 'uri' | 'posterUri' | 'onError'>;
  togglePause(): void;
  cycleRate(): void;
  seekTo(positionSec: number): void;
}

/** The state of one video player. Playback pauses while its screen is not focused. */
export function usePlayback(): Playback {
  const playerRef = useRef<VideoPlayerHandle>(null);
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(true);
  const [playbackRate, setPlaybackRate] = useState(1);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);

  function seekTo(targetSec: number): void {
    const clampedSec = Math.min(durationSec, Math.max(0, targetSec));
    playerRef.current?.seek(clampedSec);
    setPositionSec(clampedSec);
  }

  return {
    positionSec,
    durationSec,
    playerProps: {
      ref: playerRef,
      isPaused: isPaused || !isFocused,
      playbackRate,
      onLoad(loadedDurationSec) {
        setDurationSec(loadedDurationSec);
        setPositionSec(0);
      },
      onProgress: setPositionSec,
      onEnd() {
        setIsPaused(true);
        setPositionSec(durationSec);
      },
    },
    togglePause() {
      const isAtEnd = (durationSec - positionSec) * SECOND_MS < VIDEO_PROGRESS_INTERVAL_MS;
      if (isPaused && isAtEnd) seekTo(0);
      setIsPaused(!isPaused);
    },
    cycleRate: () => setPlaybackRate(PLAYBACK_RATES[PLAYBACK_RATES.indexOf(playbackRate) + 1] ?? 1),
    seekTo,
  };
}
