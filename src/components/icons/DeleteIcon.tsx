import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function DeleteIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 6.5h16M9.5 6.5v-3h5v3M6 6.5l1 14h10l1-14M10 11v5.5M14 11v5.5" />
    </IconFrame>
  );
}
