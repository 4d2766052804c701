import { BADGES, findBadge, type BadgeMetric } from '@traction/core/badges';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { applyAlpha, type ColorName } from '../../theme';
import { CalendarIcon } from '../icons/CalendarIcon';
import { CameraIcon } from '../icons/CameraIcon';
import { DirectionsIcon } from '../icons/DirectionsIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { GemIcon } from '../icons/GemIcon';
import type { Icon } from '../icons/IconFrame';
import { MapIcon } from '../icons/MapIcon';
import { PeopleIcon } from '../icons/PeopleIcon';
import { PinIcon } from '../icons/PinIcon';
import { PullUpIcon } from '../icons/PullUpIcon';
import { StarIcon } from '../icons/StarIcon';
import { TargetIcon } from '../icons/TargetIcon';
import { TrophyIcon } from '../icons/TrophyIcon';
import { VideoIcon } from '../icons/VideoIcon';

const HEXAGON_PATH =
  'M28 3.3a8 8 0 0 1 8 0l18.9 10.9a8 8 0 0 1 4 6.9v21.8a8 8 0 0 1-4 6.9L36 60.7a8 8 0 0 1-8 0L9.1 49.8a8 8 0 0 1-4-6.9V21.1a8 8 0 0 1 4-6.9Z';
const GRADE_DOT_SPACING = 5.5;

const METRIC_STYLES: Record<BadgeMetric, [Icon, ColorName]> = {
  sessions: [PullUpIcon, 'Strength'],
  checkIns: [PinIcon, 'Balance'],
  visitedPlaces: [DirectionsIcon, 'Balance'],
  reviews: [StarIcon, 'Static'],
  approvedPlaces: [MapIcon, 'Static'],
  approvedPhotos: [CameraIcon, 'Static'],
  recordedSkills: [VideoIcon, 'record'],
  goldSkills: [TrophyIcon, 'record'],
  diamondSkills: [GemIcon, 'Diamond'],
  rankedCategories: [TargetIcon, 'record'],
  followers: [PeopleIcon, 'Freestyle'],
  joinedEvents: [CalendarIcon, 'Freestyle'],
  organizedEvents: [FlagIcon, 'Freestyle'],
};

interface Props {
  code: string;
  size?: number;
  isLocked?: boolean;
}

/** A badge's hexagon. Dots tell apart the badges that share a metric. */
export function BadgeEmblem({ code, size = 64, isLocked = false }: Props): ReactElement | null {
  const { colors } = useTheme();
  const badge = findBadge(code);
  if (!badge) return null;

  const [MetricIcon, metricColor] = METRIC_STYLES[badge.metric];
  const colorName = isLocked ? 'quiet' : metricColor;
  const color = colors[colorName];
  const grade = BADGES.filter(({ metric }) => metric === badge.metric).indexOf(badge) + 1;
  const dotOffsets = Array.from(
    { length: grade > 1 ? grade : 0 },
    (_, index) => (index - (grade - 1) / 2) * GRADE_DOT_SPACING,
  );

  return (
    <Frame aria-hidden $size={size} $isLocked={isLocked}>
      <Svg width={size} height={size} viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
        <Path
          d={HEXAGON_PATH}
          fill={applyAlpha(color, isLocked ? 0.06 : 0.18)}
          stroke={color}
          strokeWidth={2}
        />
        {dotOffsets.map(offset => (
          <Circle key={offset} cx={32 + offset} cy={50} r={1.7} fill={color} />
        ))}
      </Svg>
      <MetricIcon size={size * 0.42} color={colorName} />
    </Frame>
  );
}

const Frame = styled.View<{ $size: number; $isLocked: boolean }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  opacity: ${({ $isLocked }) => ($isLocked ? 0.45 : 1)};
`;
