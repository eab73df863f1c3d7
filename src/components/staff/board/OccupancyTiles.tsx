import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Row, SERVICE_STYLES, Text } from '@/components/ui';
import type { ServiceOccupancy } from '@/network/generated';

const TILE_SERVICES = ['daycare', 'hotel', 'playroom'] as const;

export function OccupancyTiles({ occupancy }: { occupancy: ServiceOccupancy[] }) {
  const { t } = useTranslation(['staff', 'common']);
  const tiles = TILE_SERVICES.flatMap((name) =>
    occupancy.filter(({ service }) => service === name),
  );
  return (
    <Row align="stretch">
      {tiles.map(({ service, dogCount, capacity }) => {
        const serviceName = t(`common:services.${service}`);
        return (
          <Card key={service} flex padding="md" gap="xxs">
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {serviceName}
            </Text>
            <Row gap="xs" align="baseline" wrap>
              <Text variant="figureLarge" color={dogCount > capacity ? 'danger' : 'text'}>
                {dogCount}
              </Text>
              <Text variant="captionStrong" color="textSecondary">{`/ ${capacity}`}</Text>
            </Row>
            <ProgressBar
              label={t('board.occupancy', { service: serviceName, dogCount, capacity })}
              value={dogCount}
              max={capacity}
              tone={SERVICE_STYLES[service].tone}
              size="small"
            />
          </Card>
        );
      })}
    </Row>
  );
}
