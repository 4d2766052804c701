import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function FlameIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 3c.5 4 6.5 6 6.5 11.5a6.5 6.5 0 0 1-13 0c0-2 1-3.8 2.3-5 .3 1.3 1 2.2 2 2.5C9.3 8.5 10 5.3 12 3Z" />
    </IconFrame>
  );
}
