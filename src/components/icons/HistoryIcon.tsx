import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function HistoryIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M4 12a8.3 8.3 0 1 0 2.6-6L4 8.5M4 4v4.5h4.5M12.3 8v4.3l3 1.8" />
    </IconFrame>
  );
}
