import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ListIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M9 6.5h11M9 12h11M9 17.5h11M4.5 6.5h.1M4.5 12h.1M4.5 17.5h.1" />
    </IconFrame>
  );
}
