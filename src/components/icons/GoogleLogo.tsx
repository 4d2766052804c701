import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { GOOGLE_LOGO_COLORS } from '../../theme/providerBrands';

export function GoogleLogo(): ReactElement {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24" fill="none" strokeWidth={4.4}>
      <Path stroke={GOOGLE_LOGO_COLORS.red} d="M18.02 5.31A9 9 0 0 0 3.98 7.91" />
      <Path stroke={GOOGLE_LOGO_COLORS.yellow} d="M3.98 7.91a9 9 0 0 0 0 8.18" />
      <Path stroke={GOOGLE_LOGO_COLORS.green} d="M3.98 16.09a9 9 0 0 0 13.81 2.8" />
      <Path stroke={GOOGLE_LOGO_COLORS.blue} d="M17.79 18.89A9 9 0 0 0 21 12h-9" />
    </Svg>
  );
}
