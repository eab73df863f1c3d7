import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListCard, ProgressBar, Section, Text } from '@/components/ui';
import type { StayDose } from '@/network/generated';

import { getDoseKey, StayDoseRow } from './StayDoseRow';

/** `doses` are sorted by time. */
export function VenueDoseList({ doses }: { doses: StayDose[] }) {
  const { t } = useTranslation('care');
  if (doses.length === 0) return <EmptyState picture="done" message={t('doses.empty')} />;

  const times = [...new Set(doses.map(({ time }) => time))];
  const givenCount = doses.filter(({ record }) => record).length;
  const progress = t('doses.progress', { givenCount, totalCount: doses.length });
  return (
    <>
      <Card gap="sm">
        <Text variant="bodyStrong">{progress}</Text>
        <ProgressBar label={progress} value={givenCount} max={doses.length} tone="success" />
      </Card>
      {times.map((time) => (
        <Section key={time} title={time}>
          <ListCard>
            {doses
              .filter((dose) => dose.time === time)
              .map((dose) => (
                <StayDoseRow key={getDoseKey(dose)} dose={dose} showsDog />
              ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
