import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function SignOutIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M10 4H4.5v16H10M10 12h10.5M16.5 8l4 4-4 4" />
    </IconFrame>
  );
}
