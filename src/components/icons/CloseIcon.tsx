import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function CloseIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M6.5 6.5l11 11M17.5 6.5l-11 11" />
    </IconFrame>
  );
}
