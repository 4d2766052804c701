import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import { VIDEO_PROGRESS_INTERVAL_MS, type VideoPlayerProps } from '../services/videoPlayer';

/** The phone's player, on react-native-video. */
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
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  // A tolerance of 0 makes iOS seek to the exact frame, which timing a hold needs.
  useImperativeHandle(
    ref,
    () => ({ seek: positionSec => videoRef.current?.seek(positionSec, 0) }),
    [],
  );
  return (
    <Video
      ref={videoRef}
      source={source}
      poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
      paused={isPaused}
      rate={playbackRate}
      resizeMode="contain"
      // Android does not clip a SurfaceView to its parent's rounded corners.
      viewType={ViewType.TEXTURE}
      progressUpdateInterval={VIDEO_PROGRESS_INTERVAL_MS}
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
