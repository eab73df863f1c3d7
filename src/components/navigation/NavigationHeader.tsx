import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Stack, StepIndicator, Text } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/design';

import { useGoBack } from './useGoBack';

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Shows "1 / 3" and a step indicator. */
  step?: { current: number; total: number };
  /** Replaces going back, as for the previous step of a flow. */
  onBack?: () => void;
  /** Where the back button leads when there is no history. Defaults to Home. */
  fallbackHref?: Href;
}

export function NavigationHeader(props: NavigationHeaderProps) {
  const { title, subtitle, trailing, step, onBack, fallbackHref } = props;
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  return (
    <Stack gap="sm" style={[styles.header, step && styles.withSteps]}>
      <Row gap="xxs">
        <Row style={styles.side}>
          <IconButton
            icon="chevron-back"
            variant="primary"
            label={t('actions.back')}
            onPress={onBack ?? goBack}
          />
        </Row>
        <Stack gap="none" style={styles.titles}>
          <Text
            variant="heading"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Row justify="flex-end" style={styles.side}>
          <Row gap="xs" justify="flex-end" style={styles.trailing}>
            {step && <Text variant="caption">{`${step.current} / ${step.total}`}</Text>}
            {trailing}
          </Row>
        </Row>
      </Row>
      {step && <StepIndicator {...step} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  withSteps: { paddingBottom: spacing.md },
  side: { flexGrow: 1 },
  // As wide as the back button even when empty, which keeps the title centered.
  trailing: { minWidth: sizes.touchTarget },
  titles: { flexShrink: 1 },
});
