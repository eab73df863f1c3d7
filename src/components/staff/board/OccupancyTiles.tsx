import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ProgressBar, Row, SERVICE_STYLES, StackingRow, Text } from '@/components/ui';
import type { ServiceOccupancy } from '@/network/generated';

const TILE_SERVICES = ['daycare', 'hotel', 'playroom'] as const;
/** Keeps the tiles equally wide, except one whose label is longer than this. */
const MIN_LABEL_WIDTH = 60;

export function OccupancyTiles({ occupancy }: { occupancy: ServiceOccupancy[] }) {
  const { t } = useTranslation(['staff', 'common']);
  const tiles = TILE_SERVICES.flatMap((name) =>
    occupancy.filter(({ service }) => service === name),
  );
  return (
    <StackingRow gap="sm" align="stretch">
      {tiles.map(({ service, dogCount, capacity }) => {
        const serviceName = t(`common:services.${service}`);
        return (
          <Card key={service} padding="md" gap="xxs" style={styles.tile}>
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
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
    </StackingRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  label: { minWidth: MIN_LABEL_WIDTH },
});
