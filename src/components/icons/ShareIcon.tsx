import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function ShareIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 14.5v-11M8 7l4-3.7L16 7M7.5 11H5v9.5h14V11h-2.5" />
    </IconFrame>
  );
}
