import { Circle, Group, Rect, RoundedRect } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { applyAlpha, space } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartCanvas } from './ChartCanvas';
import { Polyline } from './Polyline';
import { plotValues, type ChartPoint } from './scale';

const HEIGHT = 168;
const LINE_TOP = 10;
const LINE_BOTTOM = 104;
const MAX_BAR_HEIGHT = 52;
const MAX_BAR_WIDTH = 18;
const MIN_DOT_SPACING = 10;

interface Props {
  /** Oldest first. */
  points: { label: string; lineValue: number; barValue: number; isBest: boolean }[];
  selectedIndex: number;
  onSelect(index: number): void;
  formatLineValue(value: number): string;
  /** The whole chart in words, for screen readers. */
  reading: string;
}

function renderAxisLabel(label: string | undefined): ReactElement {
  return (
    <Text key={label} variant="micro" color="quiet" tabular maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  );
}

/** A line above bars, with gold dots on bests. A tap selects the nearest point. */
export function TrendChart({
  points,
  selectedIndex,
  onSelect,
  formatLineValue,
  reading,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(1);
  const lineValues = points.map(point => point.lineValue);
  const axisValues = [...new Set([Math.max(...lineValues), Math.min(...lineValues)])];
  const endLabels = [...new Set([points.at(0)?.label, points.at(-1)?.label])];
  const maxBarValue = Math.max(1, ...points.map(point => point.barValue));

  function selectPoint(x: number): void {
    const index = Math.floor((x / plotWidth) * points.length);
    onSelect(Math.max(0, Math.min(index, points.length - 1)));
  }

  function drawPoint({ x, y }: ChartPoint, index: number, columnWidth: number): ReactElement {
    const { barValue = 0, isBest = false } = points[index] ?? {};
    const isSelected = index === selectedIndex;
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.6);
    const barHeight = (barValue / maxBarValue) * MAX_BAR_HEIGHT;
    const dotColor = isBest ? colors.record : colors.action;
    return (
      <Group key={index}>
        <RoundedRect
          x={x - barWidth / 2}
          y={HEIGHT - barHeight}
          width={barWidth}
          height={barHeight}
          r={4}
          color={applyAlpha(colors.data, isSelected ? 1 : 0.35)}
        />
        {isSelected && <Circle cx={x} cy={y} r={9} color={applyAlpha(dotColor, 0.3)} />}
        {(isBest || isSelected || columnWidth >= MIN_DOT_SPACING) && (
          <Circle cx={x} cy={y} r={isBest ? 5.5 : 3} color={dotColor} />
        )}
      </Group>
    );
  }

  function drawChart(width: number): ReactElement {
    const linePoints = plotValues(lineValues, width, LINE_TOP, LINE_BOTTOM);
    return (
      <>
        {[LINE_TOP, (LINE_TOP + LINE_BOTTOM) / 2, LINE_BOTTOM].map(y => (
          <Rect key={y} x={0} y={y} width={width} height={1} color={colors.hairline} />
        ))}
        <Polyline points={linePoints} color={colors.action} />
        {linePoints.map((point, index) => drawPoint(point, index, width / points.length))}
      </>
    );
  }

  return (
    <Row accessible role="img" aria-label={reading} $align="flex-start" $gap={space.x2}>
      <Axis $justify={axisValues.length > 1 ? 'space-between' : 'center'} $align="flex-end">
        {axisValues.map(value => renderAxisLabel(formatLineValue(value)))}
      </Axis>
      <Column
        $fill
        $gap={space.x1}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => selectPoint(event.nativeEvent.locationX)}
      >
        <ChartCanvas height={HEIGHT}>{drawChart}</ChartCanvas>
        <Row pointerEvents="none" $justify={endLabels.length > 1 ? 'space-between' : 'center'}>
          {endLabels.map(renderAxisLabel)}
        </Row>
      </Column>
    </Row>
  );
}

const Axis = styled(Column)`
  height: ${LINE_TOP + LINE_BOTTOM}px;
  padding: 2px 0;
`;
