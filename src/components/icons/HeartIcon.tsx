import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function HeartIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 20c-5.5-3.8-8.5-7-8.5-10.7A4.6 4.6 0 0 1 12 7a4.6 4.6 0 0 1 8.5 2.3c0 3.7-3 6.9-8.5 10.7Z" />
    </IconFrame>
  );
}
