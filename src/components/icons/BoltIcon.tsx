import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function BoltIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M13.5 3 5 13.5h6L10.5 21 19 10.5h-6Z" />
    </IconFrame>
  );
}
