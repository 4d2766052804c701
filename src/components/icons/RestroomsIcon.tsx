import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function RestroomsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={6.5} cy={5} r={1.6} />
      <Circle cx={17} cy={5} r={1.6} />
      <Path d="M4 9.5h5V15H4ZM6.5 15v6M17 9.5l3.3 7h-6.6ZM17 16.5V21" />
    </IconFrame>
  );
}
