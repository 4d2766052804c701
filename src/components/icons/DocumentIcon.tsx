import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function DocumentIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M6 3h8l4.5 4.5V21H6Z" />
      <Path d="M9.5 12.5H15M9.5 16.5H15" />
    </IconFrame>
  );
}
