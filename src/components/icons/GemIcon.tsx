import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function GemIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M7 4.5h10l4 5.5-9 10.5L3 10Z" />
      <Path d="M3 10h18M9 10l3 10.5L15 10" />
    </IconFrame>
  );
}
