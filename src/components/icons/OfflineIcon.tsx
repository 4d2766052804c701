import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function OfflineIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 4l16 16M3 9.5a13.5 13.5 0 0 1 3.4-2.3M11 6a13.5 13.5 0 0 1 10 3.5M6.3 13a9 9 0 0 1 3.9-2M16 11.8l1.7 1.2M9.4 16.3a4.2 4.2 0 0 1 5.2 0M12 19.5v.1" />
    </IconFrame>
  );
}
