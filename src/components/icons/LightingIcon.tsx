import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function LightingIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M9 16.5c0-2.5-3-3.5-3-7.5a6 6 0 0 1 12 0c0 4-3 5-3 7.5Z" />
      <Path d="M10 20.5h4" />
    </IconFrame>
  );
}
