import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ChevronLeftIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M14.5 5.5 8 12l6.5 6.5" />
    </IconFrame>
  );
}
