import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ClapIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M8.5 14.5 5.2 11.2a1.7 1.7 0 0 0-2.4 2.4l5.9 6.2a5.2 5.2 0 0 0 8.6-5.3l-1.5-4.3a1.5 1.5 0 0 0-2.9.7l.4 3.4-5.7-5.7a1.75 1.75 0 0 0-2.4 2.6" />
      <Path d="m19.3 8.5 1.7 5a6 6 0 0 1-.5 5M12.5 2v3M8 3l1.2 2.2M17 3l-1.2 2.2" />
    </IconFrame>
  );
}
