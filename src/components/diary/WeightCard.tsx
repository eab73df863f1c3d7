import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Row, SegmentedControl, Stack, Text } from '@/components/ui';
import type { DiaryEntry } from '@/domain/diaryEntries';
import { calculateSizeClass } from '@/domain/weight';
import { buildWeightSeries, RANGE_MONTH_COUNTS, type WeightRange } from '@/domain/weightSeries';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';

import { WeightChart } from './WeightChart';

const RANGES = Object.keys(RANGE_MONTH_COUNTS) as WeightRange[];

interface WeightCardProps {
  /** Weight entries, latest first. */
  entries: readonly DiaryEntry[];
  /** The dog's weight, shown when there is no entry. */
  fallbackWeightKg: number;
}

export function WeightCard({ entries, fallbackWeightKg }: WeightCardProps) {
  const { t } = useTranslation(['diary', 'dogs']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const [range, setRange] = useState<WeightRange>('halfYear');
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const points = useMemo(() => buildWeightSeries(entries, range, today), [entries, range, today]);
  const touchedPoint = touchedIndex === undefined ? undefined : points[touchedIndex];
  const weightKg = touchedPoint?.weightKg ?? entries[0]?.valueKg ?? fallbackWeightKg;

  return (
    <Card>
      <Row>
        <Stack gap="none" flex>
          <Text variant="caption">
            {touchedPoint ? formatDate(touchedPoint.date, 'withYear') : t('weight.current')}
          </Text>
          <Row gap="xs" align="baseline">
            <Text variant="figureHuge">{weightKg.toFixed(1)}</Text>
            <Text variant="figure">kg</Text>
          </Row>
        </Stack>
        <Badge label={t('dogs:sizeClass', { sizeClass: calculateSizeClass(weightKg) })} />
      </Row>
      {entries.length > 0 && (
        <>
          {points.length > 0 ? (
            <WeightChart points={points} touchedIndex={touchedIndex} onTouch={setTouchedIndex} />
          ) : (
            <Text color="textSecondary" align="center">
              {t('weight.emptyRange')}
            </Text>
          )}
          <SegmentedControl
            options={RANGES.map((value) => ({ value, label: t(`weight.ranges.${value}`) }))}
            value={range}
            onChange={setRange}
          />
        </>
      )}
    </Card>
  );
}
