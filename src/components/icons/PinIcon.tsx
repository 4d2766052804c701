import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PinIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 21c4.3-4 7-7.2 7-11a7 7 0 0 0-14 0c0 3.8 2.7 7 7 11Z" />
      <Circle cx={12} cy={10} r={2.4} />
    </IconFrame>
  );
}
