import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function LockIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M5.5 10.5h13v10h-13Z" />
      <Path d="M8.5 10.5V7.3a3.5 3.5 0 0 1 7 0v3.2" />
    </IconFrame>
  );
}
