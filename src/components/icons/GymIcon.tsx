import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export const GYM_PATH = 'M7 6.5v11M17 6.5v11M3.5 9.5v5M20.5 9.5v5M7 12h10';

export function GymIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d={GYM_PATH} />
    </IconFrame>
  );
}
