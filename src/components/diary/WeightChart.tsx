import { Circle, Group, LinearGradient, Line as SkiaLine, vec } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Area, CartesianChart, Line, useChartPressState, type PointsArray } from 'victory-native';

import { sizes, spacing, useTheme, type Colors } from '@/design';
import { calculateWeightTicks, type WeightPoint } from '@/domain/weightSeries';
import { useFormatters } from '@/i18n/useFormatters';

import { WeightChartLabels, type ChartScales } from './WeightChartLabels';

const CHART_HEIGHT = 180;
const CHART_PADDING = { left: 40, right: spacing.lg, top: spacing.md, bottom: spacing.xxl };
const LINE_WIDTH = 2.5;
const MARKER_RADIUS = 3.5;
const HIGHLIGHT_RADIUS = 5.5;
const MAX_MARKER_COUNT = 24;
const AREA_OPACITY = 0.2;
const Y_KEYS: 'weightKg'[] = ['weightKg'];
const HIDDEN_AXIS = { lineWidth: 0, labelOffset: 0 };
const HIDDEN_Y_AXES = [HIDDEN_AXIS];

interface MarkersProps {
  points: PointsArray;
  highlightIndex: number;
  /** Passed in, because React context does not reach into a Skia canvas. */
  colors: Colors;
}

function Markers({ points, highlightIndex, colors }: MarkersProps) {
  return points.map(({ x, y }, index) => {
    const isHighlighted = index === highlightIndex;
    if (!isHighlighted && points.length > MAX_MARKER_COUNT) return null;
    const circle = { cx: x, cy: y ?? 0, r: isHighlighted ? HIGHLIGHT_RADIUS : MARKER_RADIUS };
    return (
      <Group key={index}>
        <Circle {...circle} color={isHighlighted ? colors.accent : colors.surface} />
        <Circle {...circle} color={colors.primary} style="stroke" strokeWidth={LINE_WIDTH} />
      </Group>
    );
  });
}

interface WeightChartProps {
  points: WeightPoint[];
  touchedIndex: number | undefined;
  /** Reports the index of the point under the finger, and undefined when it lifts. */
  onTouch: (index: number | undefined) => void;
}

export function WeightChart({ points, touchedIndex, onTouch }: WeightChartProps) {
  const { t } = useTranslation('diary');
  const { colors } = useTheme();
  const { formatWeight } = useFormatters();
  const [scales, setScales] = useState<ChartScales>();
  const { state } = useChartPressState({ x: 0, y: { weightKg: 0 } });
  const ticks = useMemo(() => calculateWeightTicks(points), [points]);
  const [firstPoint, lastPoint] = [points[0]!, points.at(-1)!];
  const domain = useMemo(() => {
    // A single point is centered.
    const margin = firstPoint === lastPoint ? 1 : 0;
    const x: [number, number] = [firstPoint.dayNumber - margin, lastPoint.dayNumber + margin];
    const y: [number, number] = [ticks[0]!, ticks.at(-1)!];
    return { x, y };
  }, [firstPoint, lastPoint, ticks]);

  useAnimatedReaction(
    () => (state.isActive.value ? state.matchedIndex.value : undefined),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(onTouch, index);
    },
  );

  const label = t('weight.chartLabel', {
    first: formatWeight(firstPoint.weightKg),
    last: formatWeight(lastPoint.weightKg),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <CartesianChart
        data={points}
        xKey="dayNumber"
        yKeys={Y_KEYS}
        domain={domain}
        padding={CHART_PADDING}
        xAxis={HIDDEN_AXIS}
        yAxis={HIDDEN_Y_AXES}
        chartPressState={state}
        onScaleChange={(x, y) => setScales({ x, y })}
        renderOutside={({ points: { weightKg }, chartBounds, yScale }) => (
          <>
            {ticks.map((tick) => (
              <SkiaLine
                key={tick}
                p1={vec(chartBounds.left, yScale(tick))}
                p2={vec(chartBounds.right, yScale(tick))}
                color={colors.border}
                strokeWidth={sizes.hairline}
              />
            ))}
            <Line
              points={weightKg}
              color={colors.primary}
              strokeWidth={LINE_WIDTH}
              strokeJoin="round"
            />
            <Markers
              points={weightKg}
              colors={colors}
              highlightIndex={touchedIndex ?? points.length - 1}
            />
          </>
        )}
      >
        {({ points: { weightKg }, chartBounds: { top, bottom } }) => (
          <Area points={weightKg} y0={bottom} opacity={AREA_OPACITY}>
            <LinearGradient
              start={vec(0, top)}
              end={vec(0, bottom)}
              colors={[colors.primary, colors.surface]}
            />
          </Area>
        )}
      </CartesianChart>
      {scales && <WeightChartLabels points={points} weightTicks={ticks} scales={scales} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
