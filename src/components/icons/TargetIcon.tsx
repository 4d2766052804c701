import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function TargetIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={12} cy={12} r={9} />
      <Circle cx={12} cy={12} r={4.8} />
      <Circle cx={12} cy={12} r={0.7} />
    </IconFrame>
  );
}
