import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PullUpIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 4h18M7 4v4.5l5 3.5 5-3.5V4M12 12v4.5M12 16.5 9.5 21M12 16.5l2.5 4.5" />
      <Circle cx={12} cy={7.6} r={1.1} />
    </IconFrame>
  );
}
