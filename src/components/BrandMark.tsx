import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { BRAND_MARK } from '../theme/brandMark';

interface Props {
  size: number;
}

/** Traction's mark, in the theme's colors. It is decorative. */
export function BrandMark({ size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <Path d={BRAND_MARK.barPath} fill={colors.text} />
      <Path d={BRAND_MARK.athletePath} fill={colors.action} />
    </Svg>
  );
}
