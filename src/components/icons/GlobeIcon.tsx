import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function GlobeIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={12} cy={12} r={9} />
      <Path d="M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18Z" />
    </IconFrame>
  );
}
