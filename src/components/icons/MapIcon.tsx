import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function MapIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3.5 6.5 9 4l6 2.5L20.5 4v13.5L15 20l-6-2.5L3.5 20Z" />
      <Path d="M9 4v13.5M15 6.5V20" />
    </IconFrame>
  );
}
