import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function StepsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3.5 20v-5H9v-5h5.5V5h6v15Z" />
    </IconFrame>
  );
}
