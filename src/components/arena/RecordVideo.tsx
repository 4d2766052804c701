import { useIsFocused } from '@react-navigation/native';
import type { SkillRecord } from '@traction/core/api/records';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { PlayerCard } from './PlayerCard';
import type { Playback } from './usePlayback';
import { VideoNotice } from './VideoNotice';

const POLL_INTERVAL_MS = 3000;

interface Props {
  record: SkillRecord;
  playback: Playback;
  heightFraction?: number;
}

/** The video of a record, or the reason it cannot play. It polls until the transcode ends. */
export function RecordVideo({
  record: { id, videoStatus, videoUrl, posterUrl },
  ...playerProps
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { refetch } = useRecord(id);
  const isFocused = useIsFocused();
  const isProcessing = videoStatus === 'processing';

  useEffect(() => {
    if (!isProcessing || !isFocused) return undefined;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isProcessing, isFocused, refetch]);

  if (videoStatus !== 'ready')
    return <VideoNotice message={t(`arena.player.${videoStatus}`)} isBusy={isProcessing} />;
  return videoUrl ? (
    <PlayerCard uri={videoUrl} posterUri={posterUrl} onRetry={refetch} {...playerProps} />
  ) : null;
}
