import type { PlaceType } from '@traction/core/equipment';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { PLACE_TYPE_COLORS } from '../map/PlacePin';

const BACKDROPS: Record<PlaceType, string> = {
  park: 'M0 128c50-34 100-30 150-10s130-34 210-8v70H0Z',
  gym: 'M0 146h360v34H0ZM22 30h40v64H22Zm276 0h40v64h-40Z',
};

const RIGS: Record<PlaceType, string> = {
  park: 'M74 148V46m0 8h66m0-8v102m0-72h54m0-8v80M226 148v-42h62v42m-48-6v-46h62v46M40 148h280',
  gym: 'M92 146V34m44 112V34M92 48h44M92 68h44M92 88h44M92 108h44M92 128h44M178 0v62m34-62v62M232 146v-26h48v26M178 62a10 10 0 1 0 .1 0M212 62a10 10 0 1 0 .1 0',
};

/** The drawing that stands for a place without photos. It fills its parent. */
export function PlaceIllustration({ type }: { type: PlaceType }): ReactElement {
  const color = useTheme().colors[PLACE_TYPE_COLORS[type]];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 180"
      preserveAspectRatio="xMidYMid slice"
    >
      <G fill={color}>
        <Rect width={360} height={180} opacity={0.07} />
        <Path d={BACKDROPS[type]} opacity={0.12} />
        {type === 'park' && <Circle cx={282} cy={48} r={22} opacity={0.2} />}
      </G>
      <Path
        d={RIGS[type]}
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
