import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function WheelchairIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={10} cy={4.3} r={1.3} />
      <Path d="M10 8v6h6l2.5 5.5H21M10 10.5h5M6.8 11a5.3 5.3 0 1 0 7.2 6.7" />
    </IconFrame>
  );
}
