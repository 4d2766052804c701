import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function WallBarsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M6.5 3v18M17.5 3v18M6.5 6h11M6.5 10h11M6.5 14h11M6.5 18h11" />
    </IconFrame>
  );
}
