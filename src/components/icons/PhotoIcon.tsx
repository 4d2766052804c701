import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PhotoIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3.5 4.5h17v15h-17Z" />
      <Path d="M3.5 17 9 12l4 3.5 3-2.5 4.5 4" />
      <Circle cx={15.5} cy={8.8} r={1} />
    </IconFrame>
  );
}
