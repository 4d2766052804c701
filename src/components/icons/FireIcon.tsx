import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function FireIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12.5 2.5c0 3 1.5 4.7 3 6.5.8-.4 1.3-1 1.6-1.8 1.4 2 2.4 4.3 2.4 6.8a7.5 7.5 0 0 1-15 0c0-5 4-9.5 8-11.5Z" />
      <Path d="M12 21.5a3 3 0 0 1-3-3c0-2 1.5-3.3 3-5 1.5 1.7 3 3 3 5a3 3 0 0 1-3 3Z" />
    </IconFrame>
  );
}
