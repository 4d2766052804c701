import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function InfoIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={12} cy={12} r={9} />
      <Path d="M12 11.5v5M12 7.8v.1" />
    </IconFrame>
  );
}
