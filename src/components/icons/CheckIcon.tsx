import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function CheckIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M5 12.5 10 17.5 19 7" />
    </IconFrame>
  );
}
