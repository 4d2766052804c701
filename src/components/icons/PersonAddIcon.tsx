import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PersonAddIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={9.5} cy={8} r={3.8} />
      <Path d="M2.5 20.5c.7-3.6 3.3-5.4 7-5.4s6.3 1.8 7 5.4M19 7.5v6M16 10.5h6" />
    </IconFrame>
  );
}
