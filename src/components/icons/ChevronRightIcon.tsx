import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ChevronRightIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M9.5 5.5 16 12l-6.5 6.5" />
    </IconFrame>
  );
}
