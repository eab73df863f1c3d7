import { useTranslation } from 'react-i18next';

import { sizes, useIsLargeText } from '@/design';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}: StepperProps) {
  const { t } = useTranslation('ui');
  const isLargeText = useIsLargeText();
  return (
    <Row gap="xs" wrap={isLargeText}>
      <Text variant="bodyStrong" flex={!isLargeText} style={isLargeText && { width: '100%' }}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="figure"
        align="center"
        aria-live="polite"
        flex={isLargeText}
        style={{ minWidth: sizes.control }}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
