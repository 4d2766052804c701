import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function DownloadIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 3.5v11M8 11l4 3.8 4-3.8M4.5 16v4h15v-4" />
    </IconFrame>
  );
}
