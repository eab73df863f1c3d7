import { View } from 'react-native';

import { createThemedStyles, radius, shadows, sizes, spacing, useIsLargeText } from '@/design';

import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

export function SegmentedControl<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  'aria-label': label,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, isLargeText && styles.wrapped]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.chip, backgroundColor: colors.neutralTint },
  wrapped: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip - 2,
  },
  selected: { backgroundColor: colors.raisedSurface, boxShadow: shadows.card },
}));
