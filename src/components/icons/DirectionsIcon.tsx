import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function DirectionsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M20 4 4 11l7 2 2 7Z" />
    </IconFrame>
  );
}
