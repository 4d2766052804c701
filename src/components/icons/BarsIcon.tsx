import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function BarsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M2.5 6h19M6 3.5v17M18 3.5v17M4 20.5h4M16 20.5h4" />
    </IconFrame>
  );
}
