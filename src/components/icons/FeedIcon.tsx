import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IconFrame, type IconProps } from './IconFrame';

export function FeedIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3 12.5h4L9.5 5l5 14 2.5-6.5h4" />
    </IconFrame>
  );
}
