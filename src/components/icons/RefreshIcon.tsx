import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function RefreshIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M19.5 10A8 8 0 0 0 5.5 7.5M5 3.5V8h4.5M4.5 14a8 8 0 0 0 14 2.5M19 20.5V16h-4.5" />
    </IconFrame>
  );
}
