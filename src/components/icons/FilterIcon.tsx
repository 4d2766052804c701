import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function FilterIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 7.5h9M18 7.5h2M4 16.5h2M11 16.5h9" />
      <Circle cx={15.5} cy={7.5} r={2.5} />
      <Circle cx={8.5} cy={16.5} r={2.5} />
    </IconFrame>
  );
}
