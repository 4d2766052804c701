import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function KettlebellIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M8 20.5a6.5 6.5 0 1 1 8 0Z" />
      <Path d="M8.3 10 7.5 6.5a2.5 2.5 0 0 1 2.5-3h4a2.5 2.5 0 0 1 2.5 3l-.8 3.5" />
    </IconFrame>
  );
}
