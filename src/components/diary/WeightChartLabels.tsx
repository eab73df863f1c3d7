import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing, textVariants } from '@/design';
import { countCalendarDays } from '@/domain/venueTime';
import { calculateDateTicks, type WeightPoint } from '@/domain/weightSeries';
import { useFormatters } from '@/i18n/useFormatters';

const DATE_LABEL_WIDTH = 64;
const DAYS_PER_YEAR = 366;

export interface ChartScales {
  x: (dayNumber: number) => number;
  y: (weightKg: number) => number;
}

interface WeightChartLabelsProps {
  points: WeightPoint[];
  weightTicks: number[];
  scales: ChartScales;
}

/** Native text over the canvas, because Skia text has no font fallback for the four languages. */
export function WeightChartLabels({ points, weightTicks, scales }: WeightChartLabelsProps) {
  const { formatDate } = useFormatters();
  const spansYears = countCalendarDays(points[0]!.date, points.at(-1)!.date) > DAYS_PER_YEAR;
  return (
    <View aria-hidden style={styles.overlay}>
      {weightTicks.map((tick) => (
        <Text
          key={tick}
          variant="micro"
          style={[styles.weightLabel, { top: scales.y(tick) - textVariants.micro.lineHeight / 2 }]}
        >
          {tick.toFixed(1)}
        </Text>
      ))}
      {calculateDateTicks(points).map(({ dayNumber, date }) => (
        <Text
          key={dayNumber}
          variant="micro"
          align="center"
          style={[styles.dateLabel, { left: scales.x(dayNumber) - DATE_LABEL_WIDTH / 2 }]}
        >
          {spansYears ? date.slice(0, 7).replace('-', '.') : formatDate(date, 'monthDay')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  weightLabel: { position: 'absolute', left: 0 },
  dateLabel: { position: 'absolute', bottom: spacing.xs, width: DATE_LABEL_WIDTH },
});
