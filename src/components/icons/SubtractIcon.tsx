import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function SubtractIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M5 12h14" />
    </IconFrame>
  );
}
