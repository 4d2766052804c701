import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ChevronUpIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M5.5 14.5 12 8l6.5 6.5" />
    </IconFrame>
  );
}
