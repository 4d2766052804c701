import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export function AppleLogo({ fill }: { fill: string }): ReactElement {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24" fill={fill}>
      <Path d="M12.2 6.9c-1 0-2.5-1.1-4-1-2 0-3.9 1.1-5 3-2.1 3.6-.5 9.1 1.6 12.1 1 1.4 2.2 3 3.7 3 1.6-.1 2.1-1 4-1 1.8 0 2.3 1 3.9 1 1.7 0 2.7-1.5 3.7-3 1.2-1.7 1.6-3.3 1.7-3.4 0 0-3.2-1.2-3.2-4.9 0-3 2.4-4.5 2.6-4.5-1.5-2.1-3.7-2.4-4.4-2.4-2-.2-3.7 1.1-4.6 1.1Z" />
      <Path d="M15.5 3.8c.9-1 1.4-2.4 1.3-3.8-1.2.1-2.7.8-3.6 1.8-.7.9-1.4 2.4-1.2 3.7 1.3.1 2.7-.7 3.5-1.7Z" />
    </Svg>
  );
}
