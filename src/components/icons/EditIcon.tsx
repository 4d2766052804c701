import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function EditIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 20l1-4.5L16 4.5a2.5 2.5 0 0 1 3.5 3.5l-11 11Z" />
      <Path d="M14 6.5l3.5 3.5" />
    </IconFrame>
  );
}
