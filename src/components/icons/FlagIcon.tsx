import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function FlagIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M5.5 21V4M5.5 4.5H19l-3 4.5 3 4.5H5.5" />
    </IconFrame>
  );
}
