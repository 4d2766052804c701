import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function WarningIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 4 21 19.5H3Z" />
      <Path d="M12 10v4M12 16.7v.1" />
    </IconFrame>
  );
}
