import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function RingsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M6.5 3v9.5M17.5 3v9.5" />
      <Circle cx={6.5} cy={16.5} r={3.8} />
      <Circle cx={17.5} cy={16.5} r={3.8} />
    </IconFrame>
  );
}
