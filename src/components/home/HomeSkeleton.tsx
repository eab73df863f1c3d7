import { Row, Skeleton, SkeletonList, Stack } from '@/components/ui';

const STAMP_CARD_HEIGHT = 168;
const PHOTO_HEIGHT = 128;

export function HomeSkeleton() {
  return (
    <Stack gap="lg">
      <Skeleton height={STAMP_CARD_HEIGHT} shape="card" />
      <Skeleton width="45%" />
      <Row>
        <Skeleton width="55%" height={PHOTO_HEIGHT} />
        <Skeleton width="45%" height={PHOTO_HEIGHT} />
      </Row>
      <SkeletonList rowCount={2} />
    </Stack>
  );
}
