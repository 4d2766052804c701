import type { PlaceType } from '@traction/core/equipment';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';
import { GYM_PATH } from '../icons/GymIcon';
import { PULL_UP_PATH } from '../icons/PullUpIcon';

export const PLACE_TYPE_COLORS: Record<PlaceType, ColorName> = { park: 'action', gym: 'data' };

const WIDTH = 44;
const HEIGHT = 48;

// The types differ in outline as well as in color and glyph.
const OUTLINES: Record<PlaceType, string> = {
  park: 'M22 46.5l-6.2-8.6a18 18 0 1 1 12.4 0Z',
  gym: 'M22 46.5 16 38a11 11 0 0 1-11-11V15A11 11 0 0 1 16 4h12a11 11 0 0 1 11 11v12a11 11 0 0 1-11 11Z',
};
const GLYPHS: Record<PlaceType, string> = { park: PULL_UP_PATH, gym: GYM_PATH };
const GLYPH_SCALE = 22 / 24;

interface Props {
  type: PlaceType;
  isPending?: boolean;
}

/**
 * The marker of a place, for a `bottom` anchor. A pending place is hollow and dashed.
 * It is a single `Svg` because a map mounts up to 150 pins at once.
 */
export const PlacePin = memo(function PlacePinContent({
  type,
  isPending = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = colors[PLACE_TYPE_COLORS[type]];
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={OUTLINES[type]}
        fill={isPending ? colors.card : color}
        stroke={isPending ? color : colors.card}
        strokeWidth={2}
        strokeDasharray={isPending ? '5 4' : undefined}
        strokeLinejoin="round"
      />
      <Path
        d={GLYPHS[type]}
        transform={[GLYPH_SCALE, 0, 0, GLYPH_SCALE, 11, 10]}
        fill="none"
        stroke={isPending ? color : colors.onAction}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
