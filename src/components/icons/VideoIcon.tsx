import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function VideoIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 6.5h12.5v11H3Z" />
      <Path d="M15.5 10.5 21 7.5v9l-5.5-3" />
    </IconFrame>
  );
}
