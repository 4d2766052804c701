import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ParallettesIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 10h18M7 10l-3 7.5h6ZM17 10l-3 7.5h6Z" />
    </IconFrame>
  );
}
