import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ChevronDownIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M5.5 9.5 12 16l6.5-6.5" />
    </IconFrame>
  );
}
