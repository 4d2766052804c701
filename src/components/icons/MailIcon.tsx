import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function MailIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3.5 5.5h17v13h-17Z" />
      <Path d="M3.5 7l8.5 6.5L20.5 7" />
    </IconFrame>
  );
}
