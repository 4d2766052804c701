import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

const FADE_HEIGHT = 150;

/** Fades the top of the map into the page color, so the status bar and the pills stay legible. */
export function ToolbarBackdrop(): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Container aria-hidden pointerEvents="none">
      <Svg width="100%" height={top + FADE_HEIGHT}>
        <Defs>
          <LinearGradient id="mapToolbarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0.95} />
            <Stop offset={0.66} stopColor={colors.page} stopOpacity={0.75} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#mapToolbarFade)" />
      </Svg>
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
`;
