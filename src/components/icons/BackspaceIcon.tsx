import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function BackspaceIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M9 5h10a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H9l-6.5-7L9 5ZM11.5 9.5l5 5M16.5 9.5l-5 5" />
    </IconFrame>
  );
}
