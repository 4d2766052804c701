import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function BicepsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 19c-.5-4.5.8-10.3 3.7-14.6.6-.9 1.7-1.3 2.7-1l2.2.6c.9.3 1.3 1.2.9 2l-.6 1.3c-.3.6-.9.9-1.6.8L9 7.9l.4 6.3c1.2-2.3 3.3-3.5 5.6-3.5 3.6 0 6.5 2.3 6.5 5.3 0 3.2-3.8 5-9 5-3.7 0-7-.6-9.5-2Z" />
      <Path d="M12.5 16c1.3.7 2.7.7 4 0" />
    </IconFrame>
  );
}
