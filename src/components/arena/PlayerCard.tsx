import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
import { formatClock, useFormatters } from '../../i18n/format';
import { radius, space } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { PauseIcon } from '../icons/PauseIcon';
import { PlayIcon } from '../icons/PlayIcon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SeekBar } from './SeekBar';
import type { Playback } from './usePlayback';
import { VideoNotice } from './VideoNotice';

const DEFAULT_HEIGHT_FRACTION = 0.4;

interface Props {
  uri: string;
  posterUri?: string | null;
  playback: Playback;
  /** The height of the picture, as a fraction of the window's. */
  heightFraction?: number;
  /** Runs when the athlete retries after an error, to renew an expired `uri`. */
  onRetry?(): void;
}

/** A video with its controls: play, seek and slow motion. */
export function PlayerCard({
  uri,
  posterUri,
  playback,
  heightFraction = DEFAULT_HEIGHT_FRACTION,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { VideoPlayer } = useServices();
  const { height } = useWindowDimensions();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { isPaused, playbackRate } = playback.playerProps;
  const speed = `${formatNumber(playbackRate, 2)}×`;

  if (failedUri === uri) {
    return (
      <VideoNotice
        message={t('arena.player.error')}
        onRetry={() => {
          setFailedUri(null);
          onRetry?.();
        }}
      />
    );
  }
  return (
    <Card padding={0} gap={0}>
      <Picture
        aria-hidden
        tabIndex={-1}
        style={{ height: Math.round(height * heightFraction) }}
        onPress={playback.togglePause}
      >
        <VideoPlayer
          uri={uri}
          posterUri={posterUri}
          onError={() => setFailedUri(uri)}
          {...playback.playerProps}
        />
        {isPaused && playback.positionSec === 0 && (
          <PlayDisc>
            <PlayIcon size={28} color="onMedia" isFilled />
          </PlayDisc>
        )}
      </Picture>
      <Controls $gap={space.x1}>
        <IconButton
          icon={isPaused ? PlayIcon : PauseIcon}
          label={t(isPaused ? 'arena.player.play' : 'arena.player.pause')}
          variant="plain"
          isFilled
          onPress={playback.togglePause}
        />
        <SeekBar playback={playback} />
        <Text variant="caption" color="quiet" tabular maxFontSizeMultiplier={1.3}>
          {formatClock(playback.positionSec)} / {formatClock(playback.durationSec)}
        </Text>
        <SpeedButton aria-label={t('arena.player.speed', { speed })} onPress={playback.cycleRate}>
          <Text variant="captionStrong" color="action" tabular maxFontSizeMultiplier={1.3}>
            {speed}
          </Text>
        </SpeedButton>
      </Controls>
    </Card>
  );
}

const Picture = styled.Pressable`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.mediaBackground};
`;

const PlayDisc = styled.View`
  padding: ${space.x4}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Controls = styled(Row)`
  padding: 2px ${space.x1}px;
`;

const SpeedButton = styled(Touchable)`
  min-width: 52px;
  align-items: center;
  justify-content: center;
`;
