import type { PlaceType } from '@traction/core/equipment';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';
import { PLACE_TYPE_ICONS } from '../icons/placeIcons';

export const PLACE_TYPE_COLORS: Record<PlaceType, ColorName> = { park: 'action', gym: 'data' };

const WIDTH = 44;
const HEIGHT = 48;

// The types differ in outline as well as in color and glyph.
const OUTLINES: Record<PlaceType, string> = {
  park: 'M22 46.5l-6.2-8.6a18 18 0 1 1 12.4 0Z',
  gym: 'M22 46.5 16 38a11 11 0 0 1-11-11V15A11 11 0 0 1 16 4h12a11 11 0 0 1 11 11v12a11 11 0 0 1-11 11Z',
};

interface Props {
  type: PlaceType;
  isPending?: boolean;
}

/** The marker of a place, for a `bottom` anchor. A pending place is hollow and dashed. */
export const PlacePin = memo(function PlacePinContent({
  type,
  isPending = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const TypeIcon = PLACE_TYPE_ICONS[type];
  const color = PLACE_TYPE_COLORS[type];
  return (
    <Frame>
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        <Path
          d={OUTLINES[type]}
          fill={isPending ? colors.card : colors[color]}
          stroke={isPending ? colors[color] : colors.card}
          strokeWidth={2}
          strokeDasharray={isPending ? '5 4' : undefined}
          strokeLinejoin="round"
        />
      </Svg>
      <Glyph>
        <TypeIcon size={22} color={isPending ? color : 'onAction'} />
      </Glyph>
    </Frame>
  );
});

const Frame = styled.View`
  width: ${WIDTH}px;
  height: ${HEIGHT}px;
`;

const Glyph = styled.View`
  position: absolute;
  top: 10px;
  left: 11px;
`;
