import { useWindowDimensions } from 'react-native';

import { Row, Skeleton, SkeletonGroup } from '@/components/ui';
import { sizes } from '@/design';

export function MeadowSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <SkeletonGroup gap="lg">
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
    </SkeletonGroup>
  );
}
