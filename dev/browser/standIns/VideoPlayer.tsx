import {
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {
  VIDEO_PROGRESS_INTERVAL_MS,
  type VideoPlayerProps,
} from '../../../src/services/videoPlayer';

const FILL_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function VideoPlayer({
  ref,
  uri,
  posterUri,
  isPaused,
  playbackRate,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      seek(positionSec) {
        if (videoRef.current) videoRef.current.currentTime = positionSec;
      },
    }),
    [],
  );

  useEffect(() => {
    const video = videoRef.current;
    if (!video || isPaused) return undefined;
    video.playbackRate = playbackRate;
    // play() rejects when pause() interrupts it. The error event reports real failures.
    video.play().catch(() => undefined);
    const timer = setInterval(() => onProgress(video.currentTime), VIDEO_PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [uri, isPaused, playbackRate, onProgress]);

  return (
    <video
      ref={videoRef}
      src={uri}
      poster={posterUri ?? undefined}
      playsInline
      style={FILL_STYLE}
      onLoadedMetadata={event => onLoad(event.currentTarget.duration)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
