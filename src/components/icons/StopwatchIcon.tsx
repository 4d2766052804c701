import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function StopwatchIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={12} cy={13.5} r={7.5} />
      <Path d="M12 13.5v-4M9.5 2.5h5M18 7.5 19.5 6" />
    </IconFrame>
  );
}
