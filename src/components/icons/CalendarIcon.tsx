import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function CalendarIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 6h16v14.5H4Z" />
      <Path d="M4 10.5h16M8.5 3.5v4M15.5 3.5v4" />
    </IconFrame>
  );
}
