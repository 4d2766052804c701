import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export const PULL_UP_PATH =
  'M3 4h18M7 4v4.5l5 3.5 5-3.5V4M12 12v4.5M12 16.5 9.5 21M12 16.5l2.5 4.5M12 6.5a1.1 1.1 0 0 0 0 2.2a1.1 1.1 0 0 0 0-2.2';

export function PullUpIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d={PULL_UP_PATH} />
    </IconFrame>
  );
}
