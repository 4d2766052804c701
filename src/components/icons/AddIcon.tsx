import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function AddIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 5v14M5 12h14" />
    </IconFrame>
  );
}
