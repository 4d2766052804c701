import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function SettingsIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 2.8 20 7.4v9.2l-8 4.6-8-4.6V7.4Z" />
      <Circle cx={12} cy={12} r={3.2} />
    </IconFrame>
  );
}
