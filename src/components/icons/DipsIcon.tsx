import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function DipsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 20.5V12a2 2 0 0 1 2-2h8a2 2 0 0 1 2 2v8.5M9 6.5v-.5a2 2 0 0 1 2-2h8a2 2 0 0 1 2 2v11M9 14v3" />
    </IconFrame>
  );
}
