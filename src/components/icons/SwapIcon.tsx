import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function SwapIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 8h15M15.5 4.5 19 8l-3.5 3.5M20 16H5M8.5 12.5 5 16l3.5 3.5" />
    </IconFrame>
  );
}
