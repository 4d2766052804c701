import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PlayIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M8 5v14l11-7Z" />
    </IconFrame>
  );
}
