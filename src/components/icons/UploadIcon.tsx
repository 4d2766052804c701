import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function UploadIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M12 15V4M8 7.6 12 4l4 3.6M4.5 16v4h15v-4" />
    </IconFrame>
  );
}
