import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ChartIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M6 20v-7M12 20V5M18 20V9.5" />
    </IconFrame>
  );
}
