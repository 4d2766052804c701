import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ShieldIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 3l7.5 2.8V12c0 4.2-3 7.3-7.5 9-4.5-1.7-7.5-4.8-7.5-9V5.8Z" />
      <Path d="M9 12l2.2 2.2L15 10" />
    </IconFrame>
  );
}
