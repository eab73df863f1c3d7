import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Row, Skeleton, Stack } from '@/components/ui';
import { sizes } from '@/design';

export function MeadowSkeleton() {
  const { t } = useTranslation('ui');
  const { height } = useWindowDimensions();
  return (
    <Stack gap="lg" role="progressbar" aria-label={t('loading')}>
      <Skeleton height={height / 2} shape="sheet" />
      <Row gap="lg">
        <Skeleton />
        <Skeleton />
      </Row>
      <Row>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} height={sizes.tile} shape="card" />
        ))}
      </Row>
    </Stack>
  );
}
