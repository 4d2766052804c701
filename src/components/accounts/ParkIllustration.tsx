import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { applyAlpha } from '../../theme';

/** A park at dusk, with one athlete in a pull-up and one in a human flag. It fills its parent. */
export function ParkIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 220">
      <Circle cx={180} cy={108} r={104} fill={applyAlpha(colors.action, 0.07)} />
      <Circle cx={180} cy={108} r={72} fill={applyAlpha(colors.action, 0.08)} />
      <Path
        fill={colors.raised}
        d="M8 210v-36h26v-20h24v34h22v-26h30v30h20v-16h34v20h26v-30h22v-14h20v36h24v-18h28v14h22v-34h26v28h20v32Z"
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          stroke={colors.quiet}
          strokeWidth={4}
          d="M4 210h352M44 210V66M108 210V48M228 210V48M100 58h136M44 76h64"
        />
        <Path
          stroke={colors.quiet}
          strokeWidth={4}
          d="M268 210v-24a6 6 0 0 1 6-6h52a6 6 0 0 1 6 6v24"
        />
        <Path stroke={colors.quiet} strokeWidth={2} d="M64 76v40M88 76v40" />
        <Circle cx={64} cy={124} r={8} stroke={colors.text} strokeWidth={3} />
        <Circle cx={88} cy={124} r={8} stroke={colors.text} strokeWidth={3} />
        <Path
          stroke={colors.action}
          strokeWidth={8}
          d="M142 58l-3 26 20-12h18l20 12-3-26M164 112l-2 26 4 26M172 112l3 26-5 26"
        />
        <Path
          stroke={colors.action}
          strokeWidth={8}
          fill={colors.action}
          d="M157 74h22l-7 38h-8Z"
        />
        <Path
          stroke={colors.text}
          strokeWidth={7}
          d="M229 84l28 24-28 30M286 107l52-9M286 109l52 3"
        />
        <Path stroke={colors.text} strokeWidth={13} d="M259 109l26-1" />
      </G>
      <Circle cx={168} cy={52} r={11} fill={colors.action} />
      <Circle cx={240} cy={110} r={7} fill={colors.text} />
    </Svg>
  );
}
