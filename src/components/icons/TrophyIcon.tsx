import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function TrophyIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M7.5 4h9v5.5a4.5 4.5 0 0 1-9 0Z" />
      <Path d="M7.5 6H4v1a4 4 0 0 0 3.7 4M16.5 6H20v1a4 4 0 0 1-3.7 4M12 14v6M8 20h8" />
    </IconFrame>
  );
}
