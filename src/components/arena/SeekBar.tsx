import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';
import { formatClock } from '../../i18n/format';
import { applyAlpha, MIN_TARGET_SIZE, radius, space } from '../../theme';
import type { Playback } from './usePlayback';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_SEC = 1;

interface Props {
  playback: Playback;
}

/** Shows the position in a video, and seeks on a tap or a drag. */
export function SeekBar({ playback: { positionSec, durationSec, seekTo } }: Props): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const leftEdgeRef = useRef(0);
  const percent = durationSec > 0 ? Math.min(100, (100 * positionSec) / durationSec) : 0;

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    seekTo(((nativeEvent.pageX - leftEdgeRef.current) / width) * durationSec);
  }

  function startDrag(event: GestureResponderEvent): boolean {
    // On Android, locationX is relative to the view under the finger, so a drag uses pageX.
    leftEdgeRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
    // True keeps Android's scroll view from taking over the gesture.
    return true;
  }

  return (
    <Target
      accessible
      role="slider"
      aria-label={t('arena.player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      aria-valuetext={formatClock(positionSec)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seekTo(positionSec + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC)
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
    >
      <Track>
        <Fill style={{ width: `${percent}%` }} />
        <Thumb style={{ left: `${percent}%` }} />
      </Track>
    </Target>
  );
}

const Target = styled.View`
  flex: 1;
  justify-content: center;
  min-height: ${MIN_TARGET_SIZE}px;
  margin: 0 ${space.x2}px 0 ${space.x1}px;
`;

const Track = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => applyAlpha(theme.colors.quiet, 0.35)};
  pointer-events: none;
`;

const Fill = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.action};
`;

const Thumb = styled.View`
  position: absolute;
  top: -5px;
  width: 14px;
  height: 14px;
  margin-left: -7px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.action};
`;
