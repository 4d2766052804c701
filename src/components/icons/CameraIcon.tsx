import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function CameraIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 8h4l2-3h6l2 3h4v11.5H3Z" />
      <Circle cx={12} cy={13} r={3.3} />
    </IconFrame>
  );
}
