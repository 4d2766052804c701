import { MAX_VIDEO_BYTES, mediaRefusals } from '@traction/core/api/media';
import { videoRefusals } from '@traction/core/api/records';
import type { Refusal } from '@traction/core/refusal';
import { isVideoTooLong, MAX_VIDEO_DURATION_SEC } from '@traction/core/skills/recordLimits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import type { PickedMedia } from '../../services/mediaPicker';
import { applyAlpha, radius, space } from '../../theme';
import { Button } from '../Button';
import { SwapIcon } from '../icons/SwapIcon';
import { VideoIcon } from '../icons/VideoIcon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { useMediaPicker } from '../media/useMediaPicker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';
import { PlayerCard } from './PlayerCard';
import { usePlayback } from './usePlayback';

const PREVIEW_HEIGHT_FRACTION = 0.26;

interface Props {
  video: PickedMedia | null;
  error?: string;
  onChange(video: PickedMedia): void;
}

function findVideoRefusal({ durationSec, sizeBytes }: PickedMedia): Refusal | null {
  if (isVideoTooLong(durationSec ?? 0)) return videoRefusals.tooLong;
  return (sizeBytes ?? 0) > MAX_VIDEO_BYTES ? mediaRefusals.videoTooLarge : null;
}

function VideoPreview({ uri }: { uri: string }): ReactElement {
  const playback = usePlayback();
  return <PlayerCard uri={uri} playback={playback} heightFraction={PREVIEW_HEIGHT_FRACTION} />;
}

/** Films or picks the video of a new record, and refuses one that is too long or too large. */
export function VideoField({ video, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const mediaPicker = useMediaPicker();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const errorMessage = refusal ? localizeText(refusal.message) : error;

  async function pickVideo(): Promise<void> {
    const pickedVideo = await mediaPicker.pickVideo(MAX_VIDEO_DURATION_SEC);
    if (!pickedVideo) return;
    const videoRefusal = findVideoRefusal(pickedVideo);
    setRefusal(videoRefusal);
    if (!videoRefusal) onChange(pickedVideo);
  }

  return (
    <Column $gap={space.x2}>
      <Text variant="captionStrong" color="quiet">
        {t('arena.form.video')}
      </Text>
      {video ? (
        <>
          <VideoPreview key={video.uri} uri={video.uri} />
          <Button
            label={t('arena.form.replaceVideo')}
            icon={SwapIcon}
            variant="secondary"
            isCompact
            onPress={() => void pickVideo()}
          />
        </>
      ) : (
        <AddTarget onPress={() => void pickVideo()}>
          <IconTile icon={VideoIcon} size={48} />
          <Column $gap={2}>
            <Text variant="bodyStrong" align="center">
              {t('arena.form.addVideo')}
            </Text>
            <Text variant="caption" color="quiet" align="center">
              {t('arena.form.videoHint', { count: MAX_VIDEO_DURATION_SEC })}
            </Text>
          </Column>
        </AddTarget>
      )}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {mediaPicker.sheet}
    </Column>
  );
}

const AddTarget = styled(Touchable)`
  align-items: center;
  gap: ${space.x2}px;
  padding: ${space.x4}px;
  border-radius: ${radius.card}px;
  border: 1.5px dashed ${({ theme }) => applyAlpha(theme.colors.action, 0.5)};
  background-color: ${({ theme }) => theme.colors.card};
`;
