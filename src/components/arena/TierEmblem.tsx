import type { Tier } from '@traction/core/tiers';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  TIER_EMBLEM_GRID_SIZE,
  TIER_EMBLEM_PATHS,
  TIER_EMBLEM_STROKE_WIDTH,
} from './tierEmblemPaths';

const FIXED_SIZE_STYLE = { flexShrink: 0 };

interface Props {
  /** Null draws a dashed outline, for a skill without a tier. */
  tier: Tier | null;
  size?: number;
}

/** The decorative emblem of a tier. Each tier has its own shape and color. */
export function TierEmblem({ tier, size = 40 }: Props): ReactElement {
  const color = useTheme().colors[tier ?? 'quiet'];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${TIER_EMBLEM_GRID_SIZE} ${TIER_EMBLEM_GRID_SIZE}`}
      fill="none"
      stroke={color}
      strokeWidth={TIER_EMBLEM_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={FIXED_SIZE_STYLE}
    >
      {tier ? (
        <>
          <Path d={TIER_EMBLEM_PATHS[tier].outline} fill={color} fillOpacity={0.18} />
          <Path d={TIER_EMBLEM_PATHS[tier].detail} />
        </>
      ) : (
        <Path d={TIER_EMBLEM_PATHS.Bronze.outline} strokeDasharray="2 6.08" strokeOpacity={0.6} />
      )}
    </Svg>
  );
}
