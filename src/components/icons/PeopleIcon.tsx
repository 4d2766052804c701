import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function PeopleIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Circle cx={9} cy={8.5} r={3.5} />
      <Path d="M2.5 20c.6-3.3 3-5 6.5-5s5.9 1.7 6.5 5M16 5.2a3.5 3.5 0 0 1 0 6.6M18.5 15.4c1.7.8 2.7 2.3 3 4.6" />
    </IconFrame>
  );
}
