import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PauseIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M8.5 5.5v13M15.5 5.5v13" />
    </IconFrame>
  );
}
