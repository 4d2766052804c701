import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function TrendIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3.5 17l5.5-5.5 3.5 3.5 8-8M15.5 7h5v5" />
    </IconFrame>
  );
}
