import { Card, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { sizes, spacing } from '@/design';

const CARD_INDEXES = [0, 1, 2];

export function PostListSkeleton({ hasImages }: { hasImages?: boolean }) {
  return (
    <SkeletonGroup>
      {CARD_INDEXES.map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton shape="full" width={sizes.avatar} height={sizes.avatar} />
            <Stack gap="sm" flex>
              <Skeleton width="35%" />
              <Skeleton width="50%" height={spacing.md} />
            </Stack>
          </Row>
          {hasImages ? <Skeleton height={sizes.illustration} /> : <Skeleton />}
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
