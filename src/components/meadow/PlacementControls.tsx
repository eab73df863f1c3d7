import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Stack, Text } from '@/components/ui';
import { clampPosition } from '@/domain/meadowScene';
import type { DecorationPosition } from '@/network/generated';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', dx: -0.08, dy: 0 },
  { name: 'back', icon: 'arrow-up', dx: 0, dy: -0.12 },
  { name: 'forward', icon: 'arrow-down', dx: 0, dy: 0.12 },
  { name: 'right', icon: 'arrow-forward', dx: 0.08, dy: 0 },
] as const;

interface PlacementControlsProps {
  label: string;
  position: DecorationPosition;
  /** Null puts the decoration away. */
  onMove: (position: DecorationPosition | null) => void;
  onDone: () => void;
}

/** Moves the selected decoration without dragging. */
export function PlacementControls({ label, position, onMove, onDone }: PlacementControlsProps) {
  const { t } = useTranslation(['meadow', 'common']);
  return (
    <Stack gap="lg">
      <Row>
        <Stack gap="none" flex>
          <Text variant="subheading" role="heading">
            {label}
          </Text>
          <Text variant="caption">{t('decorate.moveHint')}</Text>
        </Stack>
        <Button label={t('common:actions.done')} size="small" onPress={onDone} />
      </Row>
      <Row justify="space-between" gap="xs" wrap>
        <Row gap="none">
          {DIRECTIONS.map(({ name, icon, dx, dy }) => {
            const target = clampPosition({ x: position.x + dx, y: position.y + dy });
            return (
              <IconButton
                key={name}
                icon={icon}
                variant="tinted"
                label={t(`decorate.move.${name}`)}
                disabled={target.x === position.x && target.y === position.y}
                onPress={() => onMove(target)}
              />
            );
          })}
        </Row>
        <Button
          label={t('decorate.putAway')}
          size="small"
          variant="secondary"
          onPress={() => onMove(null)}
        />
      </Row>
    </Stack>
  );
}
