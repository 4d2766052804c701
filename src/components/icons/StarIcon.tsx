import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function StarIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 3.5l2.7 5.5 6 .9-4.4 4.2 1.1 6L12 17.3l-5.4 2.8 1.1-6L3.3 9.9l6-.9Z" />
    </IconFrame>
  );
}
