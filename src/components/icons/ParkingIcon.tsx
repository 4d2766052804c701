import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ParkingIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 4h16v16H4Z" />
      <Path d="M9.8 16.5v-9H13a2.7 2.7 0 0 1 0 5.4H9.8" />
    </IconFrame>
  );
}
