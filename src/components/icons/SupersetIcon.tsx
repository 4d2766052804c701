import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function SupersetIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M8 7H6.5A2.5 2.5 0 0 0 4 9.5v5A2.5 2.5 0 0 0 6.5 17H8M12 7h8M12 17h8" />
    </IconFrame>
  );
}
