import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function BellIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M6 10a6 6 0 0 1 12 0v4l2 3H4l2-3Z" />
      <Path d="M10 20.5h4" />
    </IconFrame>
  );
}
