import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function MoreIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={5} cy={12} r={0.9} />
      <Circle cx={12} cy={12} r={0.9} />
      <Circle cx={19} cy={12} r={0.9} />
    </IconFrame>
  );
}
