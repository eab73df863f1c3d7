import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  COAT_COLORS,
  DOG_COATS,
  DOG_EARS,
  DogIllustration,
  type DogAppearance,
} from '@/components/illustrations';
import { Field, Row, SegmentedControl, Stack, Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing, useIsNarrowScreen } from '@/design';

interface AppearancePickerProps {
  value: DogAppearance;
  onChange: (appearance: DogAppearance) => void;
}

export function AppearancePicker({ value, onChange }: AppearancePickerProps) {
  const { t } = useTranslation('meadow');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Stack>
      <View style={[styles.preview, { backgroundColor: COAT_COLORS[value.coat].backdrop }]}>
        <DogIllustration appearance={value} size={sizes.illustration} />
      </View>
      <Field label={t('editor.coat')}>
        <Row
          role="radiogroup"
          aria-label={t('editor.coat')}
          gap="none"
          justify="space-between"
          style={isNarrowScreen && styles.narrowSwatches}
        >
          {DOG_COATS.map((coat) => (
            <Touchable
              key={coat}
              role="radio"
              aria-label={t(`coats.${coat}`)}
              aria-checked={coat === value.coat}
              onPress={() => onChange({ ...value, coat })}
              style={[styles.swatchTarget, coat === value.coat && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: COAT_COLORS[coat].fur }]} />
            </Touchable>
          ))}
        </Row>
      </Field>
      <Field label={t('editor.ears')}>
        <SegmentedControl
          aria-label={t('editor.ears')}
          options={DOG_EARS.map((ears) => ({ value: ears, label: t(`ears.${ears}`) }))}
          value={value.ears}
          onChange={(ears) => onChange({ ...value, ears })}
        />
      </Field>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { alignItems: 'center', paddingBottom: spacing.sm, borderRadius: radius.card },
  // Seven touch targets are wider than a 320 pt screen between its gutters.
  narrowSwatches: { marginHorizontal: -spacing.md },
  swatchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radius.full,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    borderRadius: radius.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
}));
