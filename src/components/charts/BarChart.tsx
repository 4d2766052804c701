import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { applyAlpha, space } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartCanvas } from './ChartCanvas';

const HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.62;
// Six columns leave no room for larger labels. The text reading has every value.
const MAX_LABEL_SCALE = 1.3;

interface Props {
  bars: { label: string; value: number }[];
  /** The whole chart in words, for screen readers. */
  reading: string;
}

/** Labelled bars, with the last one highlighted. */
export function BarChart({ bars, reading }: Props): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const lastIndex = bars.length - 1;

  function drawBars(width: number): ReactElement[] {
    const columnWidth = width / bars.length;
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    return bars.map(({ label, value }, index) => {
      const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * HEIGHT);
      return (
        <RoundedRect
          key={label}
          x={(index + 0.5) * columnWidth - barWidth / 2}
          y={HEIGHT - height}
          width={barWidth}
          height={height}
          r={7}
          color={index === lastIndex ? colors.action : applyAlpha(colors.data, 0.35)}
        />
      );
    });
  }

  return (
    <Column accessible role="img" aria-label={reading} $gap={space.x2}>
      <ChartCanvas height={HEIGHT}>{drawBars}</ChartCanvas>
      <Row $align="flex-start">
        {bars.map(({ label, value }, index) => (
          <Column key={label} $fill $align="center">
            <Text
              variant="micro"
              color={index === lastIndex ? 'action' : 'text'}
              tabular
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatNumber(value)}
            </Text>
            <Text variant="micro" color="quiet" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
